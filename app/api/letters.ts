import { useQueryClient } from '@tanstack/react-query';

import { getLetterClips, type LetterClips } from './generated';

/** Returns a function that fetches the letter-name clips. The first request starts their render. */
export function useLetterClipsFetcher(): () => Promise<LetterClips> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.fetchQuery({
      queryKey: ['letterClips'],
      queryFn: async () => (await getLetterClips({ throwOnError: true })).data,
      staleTime: ({ state }) => (state.data?.mediaStatus === 'ready' ? Infinity : 0),
    });
}
