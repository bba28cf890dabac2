import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useServices } from '@/services';
import { discardUnsavedRecordings } from '@/stores/unsavedRecordings';

/** Cleans up after a kill, and tells the child once if it ended a recording. */
export function useRecordingTasks(): void {
  const { t } = useTranslation();
  const { recordingFiles } = useServices();
  const recoverFromKill = useEffectEvent(() => {
    const { wasRecording } = discardUnsavedRecordings(recordingFiles);
    if (wasRecording) showToast(t('practice.recordingLost'));
  });
  useEffect(() => recoverFromKill(), []);
}
