import { useEffect } from 'react';

import { useServices } from '@/services';
import { sendPendingDeletions } from '@/stores/imageSets/deletions';
import { useDraftStore } from '@/stores/imageSets/draft';
import { abortUpload, startUpload } from '@/stores/imageSets/generation';

import { useIsOnline } from '../useIsOnline';

/** Resumes an upload that a restart or a change of child interrupted. */
function useUploadResumption(): void {
  const services = useServices();
  useEffect(() => {
    const { startedAt, credentials } = useDraftStore.getState();
    if (startedAt !== null && credentials === null) void startUpload(services);
    return abortUpload;
  }, [services]);
}

export function useImageSetTasks(): void {
  useUploadResumption();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) sendPendingDeletions();
  }, [isOnline]);
}
