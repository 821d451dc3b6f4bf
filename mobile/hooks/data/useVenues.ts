import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/lib/api/errors';
import { RESORTS } from '@/lib/resortCatalog';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { Venue } from '@/staff/types';

/** The venues of the resorts that this version of the app knows. */
export function useVenues() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['venues'],
    async queryFn() {
      const { venues } = await unwrapResponse(api.deviceClient.GET('/venues'));
      return venues.filter((venue): venue is Venue => RESORTS.some(({ id }) => id === venue.resortId));
    },
  });
}
