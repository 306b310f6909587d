import { QueryClient, notifyManager } from '@tanstack/react-query';

// The default scheduler is a timer, which would delay each local update by a frame.
notifyManager.setScheduler(queueMicrotask);

/** With the default `networkMode`, a mutation started offline would fire on reconnect. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** For large results computed on the device: they are neither kept when unused nor compared deeply. */
export const UNCACHED_QUERY_OPTIONS = { gcTime: 0, structuralSharing: false };
