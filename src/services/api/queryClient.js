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
