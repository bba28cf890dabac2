import { useMemo } from 'react';

import { resolveApiUrl } from '@/api/client';
import { useServices } from '@/services';
import type { FileStore } from '@/services/files';
import { getMediaFileName } from '@/stores/downloads/files';

import { useIsOnline } from './useIsOnline';

type MediaResolver = (relativeUrl: string) => string;

function createMediaResolver(fileStore: FileStore, isOnline: boolean): MediaResolver {
  const remoteUrls = new Set<string>();
  return (relativeUrl) => {
    // A source that changed when its download completed would reload a clip while it plays.
    if (remoteUrls.has(relativeUrl)) return resolveApiUrl(relativeUrl);
    const file = fileStore.findFile(getMediaFileName(relativeUrl));
    if (!file && isOnline) remoteUrls.add(relativeUrl);
    return file?.uri ?? resolveApiUrl(relativeUrl);
  };
}

/** Returns a function that maps a relative media URL to its downloaded file, or else to the API. */
export function useMediaResolver(): MediaResolver {
  const { fileStore } = useServices();
  const isOnline = useIsOnline();
  return useMemo(() => createMediaResolver(fileStore, isOnline), [fileStore, isOnline]);
}
