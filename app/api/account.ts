import { queryOptions, useQuery } from '@tanstack/react-query';

import { getAccount, listPasskeys } from './generated';

export function useAccount() {
  return useQuery({ queryKey: ['account'], queryFn: async () => (await getAccount()).data });
}

export const passkeysQuery = queryOptions({
  queryKey: ['passkeys'],
  queryFn: async () => (await listPasskeys()).data,
  staleTime: 0,
});
