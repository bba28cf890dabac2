import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';
import { resumeOfflineDownloads } from '@/stores/downloads/actions';

import { useProgressSync } from '../useProgressSync';

export function useProgressTasks(): void {
  const { fileStore } = useServices();
  useProgressSync();
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void resumeOfflineDownloads(fileStore);
      }),
    [fileStore],
  );
}
