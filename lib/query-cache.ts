import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type InfiniteData,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { DAY, MINUTE, type Page } from '@/domain';
import { useSession } from '@/store/session';
import { isPassing, NoAnswer } from './api';
import type { LocalStore } from './device/device';

const KEPT_FOR = 14 * DAY;

export type CacheKeeping = Omit<PersistQueryClientOptions, 'queryClient'>;
export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function createQueryClient(): QueryClient {
  // Calls are tried whatever the device says of its network, which can stick on "offline".
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: MINUTE / 2,
        gcTime: KEPT_FOR,
        retry: (failures, error) =>
          failures < 1 && isPassing(error) && !(error instanceof NoAnswer),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps one person's reads on the device, so that the app opens on them with no signal. */
export function keepCacheFor(store: LocalStore, userId: string): CacheKeeping {
  const write = (text?: string): Promise<void> => {
    // A throttled write can come after sign-out has cleared the cache.
    const signedIn = useSession.getState().session?.viewer.id === userId;
    return store.update('cache', userId, () => (signedIn ? text : undefined));
  };
  return {
    maxAge: KEPT_FOR,
    persister: createAsyncStoragePersister({
      storage: {
        getItem: () => store.read('cache', userId),
        setItem: (_, text) => write(text),
        removeItem: () => write(),
      },
    }),
    dehydrateOptions: {
      // By default a read is dropped once refreshing it has failed, which is just when it is needed.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined &&
        isPassing(state.error) &&
        !meta?.fleeting &&
        state.dataUpdatedAt > Date.now() - KEPT_FOR,
    },
  };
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
    gcTime: fleeting ? 0 : KEPT_FOR,
  });
}

export function itemsOf<Item>({ data }: Pick<PagedQuery<Item>, 'data'>): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
