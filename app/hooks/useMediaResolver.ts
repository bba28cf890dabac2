import { resolveApiUrl } from '@/api/client';

/** Returns a function that turns a relative media URL into a URI that players and images load. */
export function useMediaResolver(): (relativeUrl: string) => string {
  return resolveApiUrl;
}
