import { QueryClient } from '@tanstack/react-query';

const isPassing = (error) => error.status === 0 || (error.status >= 500 && error.code !== 'maintenance');

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: Infinity, retry: (failures, error) => failures < 1 && isPassing(error), retryDelay: 500 },
  },
});

export const refreshAll = () => queryClient.invalidateQueries();

// The record is gone or no longer allowed, so a copy of it must not be shown either.
export const isWithdrawn = (error) => error?.status === 403 || error?.status === 404;
