import type { Lineup, SavedLineup } from '@fba/core/api/lineups';
import { Refused, type Refusal } from '@fba/core/api/refusals';
import {
  applyEdit,
  getEditTarget,
  refuseEdit,
  type Edit,
  type EditContext,
} from '@fba/core/rules/edits';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isFinal, isRefusal, type Call } from './client';
import { openStored, storageKey, type Storage, type Stored } from './stored';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface QueuedEdit {
  /** Sent as the Idempotency-Key, so that repeating it after a lost reply is harmless. */
  key: string;
  edit: Edit;
}

export interface RefusedEdit extends QueuedEdit {
  refusal: Refusal;
}

export interface OutboxState {
  /** The lineups as the server last had them. */
  confirmed: SavedLineup[];
  queue: QueuedEdit[];
  /** Kept, with their content, until the manager settles them. */
  refused: RefusedEdit[];
}

export const EMPTY_OUTBOX: OutboxState = { confirmed: [], queue: [], refused: [] };

/** An edit before the outbox has given it its time. */
export type Change = { save: Omit<SavedLineup, 'updatedAt'> } | { delete: string };

export interface Outbox {
  state: Stored<OutboxState>;
  /**
   * Checks a change by the shared rule and stores it, or rejects with the refusal. `settles` names
   * a refused edit that it takes the place of.
   */
  submit(
    change: Change,
    context: Pick<EditContext, 'almanac' | 'tier'>,
    settles?: string,
  ): Promise<void>;
  dismiss(key: string): Promise<void>;
  /** Sends what waits, one edit at a time, then fetches the server's lineups. It never rejects. */
  sync(): Promise<void>;
  /** Ends its retries, and waits for a sync that is under way. */
  close(): Promise<void>;
}

interface OutboxOptions {
  storage: Storage;
  userId: string;
  call: Call;
  now: () => number;
  newId: () => string;
}

/** What the manager sees: the server's lineups with the waiting edits on top. */
export const shownLineups = ({
  confirmed,
  queue,
}: Pick<OutboxState, 'confirmed' | 'queue'>): SavedLineup[] =>
  queue.reduce((lineups, { edit }) => applyEdit(lineups, edit), confirmed);

/** Of the server's list, what the manager saved; the rest is worked out again on the phone. */
const savedOf = (lineups: Lineup[]): SavedLineup[] =>
  lineups.flatMap(({ userId, fieldedPoints, source, bankEntered, bank, ...saved }) =>
    source === 'locked' || source === 'carried' ? [] : { ...saved, ...(bankEntered && { bank }) },
  );

/** `updatedAt` is at least that of every confirmed lineup and queued edit, even if `now` is wrong. */
function createEdit(change: Change, { confirmed, queue }: OutboxState, now: number): Edit {
  const queuedWrites = queue.map(({ edit }) => getEditTarget(edit));
  const timestamps = [...confirmed, ...queuedWrites].map((write) => Date.parse(write.updatedAt));
  const updatedAt = new Date(Math.max(now, ...timestamps)).toISOString();
  return 'save' in change
    ? { type: 'save', lineup: { ...change.save, updatedAt } }
    : { type: 'delete', id: change.delete, updatedAt };
}

/**
 * Takes `sent` off the head of the queue. Its `refusal` is dropped if a later edit of the same lineup
 * is queued, since that one holds the lineup's final content.
 */
function dequeueEdit(
  state: OutboxState,
  sent: QueuedEdit,
  refusal: Refusal | undefined,
): Partial<OutboxState> {
  const queue = state.queue.slice(1);
  if (!refusal) return { queue, confirmed: applyEdit(state.confirmed, sent.edit) };
  const { id } = getEditTarget(sent.edit);
  const isSuperseded = queue.some(({ edit }) => getEditTarget(edit).id === id);
  return isSuperseded ? { queue } : { queue, refused: [...state.refused, { ...sent, refusal }] };
}

export async function openOutbox({
  storage,
  userId,
  call,
  now,
  newId,
}: OutboxOptions): Promise<Outbox> {
  const state = await openStored(storage, storageKey('account', userId, 'outbox'), EMPTY_OUTBOX);
  let running: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  async function send({ key, edit }: QueuedEdit): Promise<Refusal | undefined> {
    try {
      if (edit.type === 'save') {
        const { id, ...input } = edit.lineup;
        await call('saveLineup', { params: { id }, input, idempotencyKey: key });
      } else {
        const { id, updatedAt } = edit;
        await call('deleteLineup', { params: { id }, input: { updatedAt }, idempotencyKey: key });
      }
      return undefined;
    } catch (error) {
      if (isFinal(error)) return { code: error.code, message: error.message };
      throw error;
    }
  }

  async function exchange(): Promise<void> {
    while (!closed) {
      const [next] = state.getState().queue;
      if (next) {
        const refusal = await send(next);
        await state.update((current) => dequeueEdit(current, next, refusal));
        continue;
      }
      const { lineups } = await call('lineups');
      await state.update(({ confirmed }) => ({
        confirmed: replaceEqualDeep(confirmed, savedOf(lineups)),
      }));
      if (state.getState().queue.length === 0) return;
    }
  }

  async function attempt(): Promise<void> {
    try {
      await exchange();
      failures = 0;
    } catch (error) {
      if (closed || isRefusal(error, 'signed-out')) return;
      const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
      // The jitter keeps the phones that one outage hit from all coming back together.
      retry = setTimeout(sync, wait * (0.5 + Math.random() / 2));
    } finally {
      running = undefined;
    }
  }

  function sync(): Promise<void> {
    clearTimeout(retry);
    return (running ??= attempt());
  }

  return {
    state,
    sync,
    async submit(change, context, settles) {
      await state.update((current) => {
        const lineups = shownLineups(current);
        const edit = createEdit(change, current, now());
        const refusal = refuseEdit({ ...context, lineups, now: now() }, edit);
        if (refusal) throw new Refused(refusal.code, refusal.message);
        return {
          queue: [...current.queue, { key: newId(), edit }],
          refused: current.refused.filter(({ key }) => key !== settles),
        };
      });
      void sync();
    },
    dismiss: (key) =>
      state.update(({ refused }) => ({ refused: refused.filter((one) => one.key !== key) })),
    async close() {
      closed = true;
      clearTimeout(retry);
      await running;
    },
  };
}
