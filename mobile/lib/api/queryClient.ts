import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { CoreServices } from '@/services';

/** Queries with `meta: { isPersisted: true }` keep their last data across launches, also after a failed refetch. */
export async function createQueryClient({ storage, network, appState, logError }: CoreServices): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The platform's offline flag is unreliable, so a request is always attempted.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queryCache', throttleTime: 0 }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });
  await restoration.catch((error: unknown) => logError('restoring the query cache', error));

  // TanStack's own focus and online managers are process-wide, and each app instance has its own services.
  function refetchStaleQueries(isDue: boolean): void {
    if (isDue) void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }
  appState.subscribeToForeground(refetchStaleQueries);
  network.subscribeToConnectivity(({ isOnline }) => refetchStaleQueries(isOnline && appState.isForeground()));
  return queryClient;
}
