import { useMutation, useQuery } from '@tanstack/react-query';

import { getErrorStatus } from './errors';
import { listPublishers, listTextbooks, listTextbooksByIsbn, type Textbook } from './generated';

export function usePublishers() {
  return useQuery({
    queryKey: ['publishers'],
    queryFn: async () => (await listPublishers()).data,
  });
}

export function usePublisherTextbooks(publisherId: string) {
  return useQuery({
    queryKey: ['publishers', publisherId, 'textbooks'],
    queryFn: async () => (await listTextbooks({ query: { publisherId } })).data,
  });
}

async function findTextbooksByIsbn(ean13: string): Promise<Textbook[]> {
  try {
    return (await listTextbooksByIsbn({ path: { ean13 } })).data;
  } catch (error) {
    if (getErrorStatus(error) === 404) return [];
    throw error;
  }
}

/** Looks up the editions that share an ISBN. It is never answered from the cache. */
export function useIsbnSearch() {
  return useMutation({ mutationFn: findTextbooksByIsbn });
}
