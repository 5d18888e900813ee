import { MutationCache, QueryClient } from '@tanstack/react-query';

/**
 * Queries stay fresh until a repository reports a change of the entity that starts their key.
 * A failed mutation shows a snackbar, unless it sets `meta.showsOwnError`.
 */
export function createQueryClient({ dataChanges, messages }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // All data is local, so nothing waits for a network.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.showsOwnError) {
          messages.showError(error);
        }
      },
    }),
  });
  dataChanges.addListener((entity) => queryClient.invalidateQueries({ queryKey: [entity] }));
  return queryClient;
}
