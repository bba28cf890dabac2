import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useServices } from '@/services';
import { discardUnsavedRecordings } from '@/stores/unsavedRecordings';

/** Deletes the audio files that a killed process left, and reports an interrupted recording once. */
export function useRecordingTasks(): void {
  const { t } = useTranslation();
  const { recordingFiles } = useServices();
  const recoverFromKill = useEffectEvent(() => {
    const { wasRecording } = discardUnsavedRecordings(recordingFiles);
    if (wasRecording) showToast(t('practice.recordingLost'));
  });
  useEffect(() => recoverFromKill(), []);
}
