import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';
import { resumeDownloads } from '@/stores/downloadResumption';

import { useProgressSync } from '../useProgressSync';

/** Resumes unfinished downloads at start, on reconnect and on return to the foreground. */
function useDownloadResumption(): void {
  const { fileStore } = useServices();
  useEffect(() => {
    void resumeDownloads(fileStore);
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isAvailable) => isAvailable && void resumeDownloads(fileStore)),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [fileStore]);
}

export function useProgressTasks(): void {
  useProgressSync();
  useDownloadResumption();
}
