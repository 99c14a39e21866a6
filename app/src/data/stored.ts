import { limitAsync } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/** The part of AsyncStorage that the app uses. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Every key begins with its format. A release that changes one migrates from the older keys. */
export const storageKey = (...parts: string[]): string => ['v1', ...parts].join('/');

export async function keysUnder(storage: Storage, ...parts: string[]): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(storageKey(...parts, '')));
}

export interface Stored<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /**
   * Writes the change, and only then shows it. Changes take turns, each seeing the last one's
   * result. If `change` throws or the write fails, nothing has changed.
   */
  update(change: (value: Value) => Partial<Value>): Promise<void>;
}

export async function openStored<Value extends object>(
  storage: Storage,
  key: string,
  initial: Value,
): Promise<Stored<Value>> {
  const saved = JSON.parse((await storage.getItem(key)) ?? '{}') as Partial<Value>;
  const { setState, ...store } = createStore<Value>(() => ({ ...initial, ...saved }));
  const update: Stored<Value>['update'] = async (change) => {
    const current = store.getState();
    const next = { ...current, ...change(current) };
    if (shallow(current, next)) return;
    await storage.setItem(key, JSON.stringify(next));
    setState(next, true);
  };
  return { ...store, update: limitAsync(update, 1) };
}
