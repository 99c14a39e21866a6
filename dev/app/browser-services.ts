import type { AppServices } from '@fba/app/src/platform/services';
import { tell } from '@fba/app/src/ui/toasts';

/** A browser's stand-ins for the keychain, notifications, the share sheet and the network's state. */
export const browserServices: Pick<
  AppServices,
  'secrets' | 'reminders' | 'sharing' | 'watchNetwork'
> = {
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  reminders: {
    askPermission: async () => true,
    schedule: async (reminders) => localStorage.setItem('reminders', JSON.stringify(reminders)),
  },
  sharing: {
    async text(message) {
      await navigator.clipboard.writeText(message);
      tell('Copied to the clipboard');
    },
    async file(download, json) {
      const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download }).click();
    },
    deleteFiles: async () => {},
  },
  watchNetwork(listener) {
    const watching = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
    }
    return () => watching.abort();
  },
};
