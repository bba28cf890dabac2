import { useEffect, useRef, useState } from 'react';

import type { PracticeUnit } from '@/domain/practiceUnits';
import type { MarkResult } from '@/domain/progress/records';
import type { Recording } from '@/domain/recording';
import type { RecorderControls } from '@/hooks/useRecorder';
import { createRecording, useRecordings } from '@/hooks/useRecordings';
import { useServices } from '@/services';

/** Records attempts at `unit`, and holds the one that is open in Compare. */
export function useAttempts(unit: PracticeUnit, recorder: RecorderControls) {
  const { recordingFiles } = useServices();
  const { recordings, add, mark } = useRecordings(unit.id);
  const [attempt, setAttempt] = useState<Recording | null>(null);
  /** Null once the component has unmounted. */
  const temporaryFileNamesRef = useRef<string[] | null>(null);

  useEffect(() => {
    const fileNames: string[] = [];
    temporaryFileNamesRef.current = fileNames;
    return () => {
      temporaryFileNamesRef.current = null;
      fileNames.forEach((fileName) => recordingFiles.delete(fileName));
    };
  }, [recordingFiles]);

  async function record() {
    const outcome = await recorder.record();
    if (outcome.type !== 'recorded') return;
    const { segment } = outcome;
    if (!unit.isTemporary) return setAttempt(add([segment]));
    if (!temporaryFileNamesRef.current) return recordingFiles.delete(segment.fileName);
    temporaryFileNamesRef.current.push(segment.fileName);
    setAttempt(createRecording([segment]));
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
