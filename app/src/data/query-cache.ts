import { Refused } from '@fba/core/api/refusals';
import { QueryClient, type DehydratedState } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { keysUnder, storageKey, type Storage } from './stored';

/** Increment it when a cached response changes shape. The cache is discarded; the outbox is not. */
const CACHE_VERSION = 1;

type StoredQuery = DehydratedState['queries'][number];
type CacheEntry = { version: number; query: StoredQuery };
type ErrorListener = (error: unknown) => void;

/**
 * Keeps each query in an entry of its own, since Android can't read back one of over 2 MB, and
 * writes an entry only when its data has changed.
 */
function createPersister(storage: Storage, onWriteError: ErrorListener): Persister {
  const written = new Map<string, unknown>();

  async function writeQuery(key: string, query: StoredQuery): Promise<void> {
    written.set(key, query.state.data);
    try {
      await storage.setItem(key, JSON.stringify({ version: CACHE_VERSION, query }));
    } catch (error) {
      // The next change of the cache writes this entry again.
      if (written.has(key)) written.set(key, undefined);
      throw error;
    }
  }

  return {
    async persistClient({ clientState }) {
      const kept = new Map(
        clientState.queries.map((query) => [storageKey('cache', query.queryHash), query]),
      );
      const gone = [...written.keys()].filter((key) => !kept.has(key));
      const changed = [...kept].filter(([key, query]) => written.get(key) !== query.state.data);
      for (const key of gone) written.delete(key);
      await Promise.all([
        gone.length > 0 && storage.multiRemove(gone),
        ...changed.map(([key, query]) => writeQuery(key, query)),
      ]).catch(onWriteError);
    },
    async restoreClient() {
      const readQuery = async (key: string): Promise<StoredQuery> => {
        const { version, query } = JSON.parse((await storage.getItem(key)) ?? '') as CacheEntry;
        if (version !== CACHE_VERSION)
          throw new Error(`${key} has version ${version}, expected ${CACHE_VERSION}`);
        written.set(key, query.state.data);
        // What is restored is data to show until it has been fetched again, never a stored failure.
        return {
          ...query,
          state: { ...query.state, status: 'success', error: null, isInvalidated: true },
        };
      };
      const queries = await Promise.all((await keysUnder(storage, 'cache')).map(readQuery));
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },
    async removeClient() {
      written.clear();
      await storage.multiRemove(await keysUnder(storage, 'cache'));
    },
  };
}

/** Options of a query that stays readable offline, for however long. */
export const KEPT_OFFLINE = { gcTime: Infinity, meta: { keptOffline: true } };

export async function openQueryCache(
  storage: Storage,
  onWriteError: ErrorListener,
): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a query fails at once and its screen says so; it doesn't wait unseen.
        networkMode: 'always',
        // The runtime's refresh decides when data is fetched again, so that it all moves together.
        staleTime: Infinity,
        refetchOnWindowFocus: false,
        retry: (failures, error) =>
          error instanceof Refused && error.code === 'busy' && failures < 2,
      },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  const persister = createPersister(storage, onWriteError);
  // A cache that can't be read is discarded and fetched again.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    () => undefined,
  );
  persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keptOffline === true && state.data !== undefined,
    },
  });
  return queryClient;
}
