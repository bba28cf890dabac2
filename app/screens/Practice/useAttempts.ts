import { useState } from 'react';

import type { PracticeUnit } from '@/domain/practiceUnits';
import type { MarkResult } from '@/domain/progress/records';
import type { Recording } from '@/domain/recording';
import type { RecorderControls } from '@/hooks/useRecorder';
import { createRecording, useRecordings } from '@/hooks/useRecordings';
import { useTemporaryRecordings } from '@/hooks/useTemporaryRecordings';

/** Records attempts at `unit`, and holds the one that is open in Compare. */
export function useAttempts(unit: PracticeUnit, recorder: RecorderControls) {
  const { recordings, save, mark } = useRecordings(unit.id);
  const [attempt, setAttempt] = useState<Recording | null>(null);
  const { addFile } = useTemporaryRecordings();

  async function record() {
    const outcome = await recorder.record();
    if (outcome.type !== 'recorded') return;
    const recording = createRecording([outcome.segment]);
    if (unit.isTemporary) addFile(outcome.segment.fileName);
    else save(recording);
    setAttempt(recording);
  }

  const attemptIndex = recordings.findIndex(({ id }) => id === attempt?.id);
  return {
    recordings,
    attempt,
    /** Undefined for the first attempt. */
    previousAttempt: recordings[attemptIndex + 1],
    open: setAttempt,
    record() {
      setAttempt(null);
      void record();
    },
    mark(result: MarkResult) {
      if (attempt && !unit.isTemporary) mark(attempt.id, result);
      setAttempt(null);
    },
  };
}
