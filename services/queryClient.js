import { QueryClient } from '@tanstack/react-query';

const CACHE_MS = 10 * 60 * 1000;

/** Every query here is answered on the device, so none waits for a network or is retried. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: CACHE_MS,
        gcTime: CACHE_MS,
        refetchOnWindowFocus: false,
      },
    },
  });
