import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  dehydrate,
  type DehydrateOptions,
  hydrate,
  type InfiniteData,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { DAY, MINUTE, type Page } from '@/domain';
import { useSession } from '@/store/session';
import { isPassing, NoAnswer } from './api';
import type { LocalStore } from './device/device';

const CACHE_MAX_AGE = 14 * DAY;

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;
export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function createQueryClient(): QueryClient {
  // Calls are tried whatever the device says of its network, which can stick on "offline".
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: MINUTE / 2,
        gcTime: CACHE_MAX_AGE,
        retry: (failures, error) =>
          failures < 1 && isPassing(error) && !(error instanceof NoAnswer),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

const DEHYDRATE_OPTIONS: DehydrateOptions = {
  // The default excludes a query whose last refetch failed, which would empty the cache offline.
  shouldDehydrateQuery: ({ state, meta }) =>
    state.data !== undefined &&
    isPassing(state.error) &&
    !meta?.fleeting &&
    state.dataUpdatedAt > Date.now() - CACHE_MAX_AGE,
};

/** Clears each query's error: it belongs to the previous run, and JSON stores an Error as `{}`. */
function deserializeCache(json: string): PersistedClient {
  const cache = JSON.parse(json) as PersistedClient;
  for (const query of cache.clientState.queries) {
    query.state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  }
  return cache;
}

/** Persists the queries of `userId` in `store`, so that the app can start offline. */
export function createPersistOptions(store: LocalStore, userId: string): PersistOptions {
  const writeCache = (json?: string): Promise<void> => {
    // A throttled write can come after sign-out has cleared the cache.
    const signedIn = useSession.getState().session?.viewer.id === userId;
    return store.update('cache', userId, () => (signedIn ? json : undefined));
  };
  return {
    maxAge: CACHE_MAX_AGE,
    persister: createAsyncStoragePersister({
      storage: {
        getItem: () => store.read('cache', userId),
        setItem: (_, json) => writeCache(json),
        removeItem: () => writeCache(),
      },
      deserialize: deserializeCache,
    }),
    dehydrateOptions: DEHYDRATE_OPTIONS,
  };
}

/** Applies `update` to the persisted cache of `userId`, if there is one, in one atomic write. */
export function updatePersistedCache(
  store: LocalStore,
  userId: string,
  update: (queryClient: QueryClient) => void,
): Promise<void> {
  return store.update('cache', userId, (json) => {
    if (json === undefined) return undefined;
    const cache = deserializeCache(json);
    const queryClient = createQueryClient();
    hydrate(queryClient, cache.clientState);
    update(queryClient);
    const clientState = dehydrate(queryClient, DEHYDRATE_OPTIONS);
    queryClient.clear();
    return JSON.stringify({ ...cache, clientState });
  });
}

/** A list that the server pages. A fleeting one, such as a search, is not kept on the device. */
export function usePages<Item>(
  queryKey: readonly unknown[],
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { fleeting = false }: { fleeting?: boolean } = {},
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    // The cache is persisted as JSON, which would restore an undefined pageParam as null.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { fleeting },
    gcTime: fleeting ? 0 : CACHE_MAX_AGE,
  });
}

export function itemsOf<Item>({ data }: Pick<PagedQuery<Item>, 'data'>): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
