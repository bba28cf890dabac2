import { useState } from 'react';

import type { RecordingSegment } from '@/domain/recording';
import { detectSpeech } from '@/domain/speechDetection';
import { useProgressActions } from '@/hooks/useProgress';
import { useRecorder } from '@/hooks/useRecorder';
import { useTemporaryRecordings } from '@/hooks/useTemporaryRecordings';
import { useServices } from '@/services';

/** Records one segment per scene. Their files are deleted on unmount unless `keepSegments` ran. */
export function useSceneSegments() {
  const { recordingFiles } = useServices();
  const { addPracticeTime } = useProgressActions();
  const recorder = useRecorder();
  const [segments, setSegments] = useState<RecordingSegment[]>([]);
  const [wasSilent, setWasSilent] = useState(false);
  const { addFile, keepFile } = useTemporaryRecordings();

  async function recordScene(sceneIndex: number): Promise<void> {
    setWasSilent(false);
    const outcome = await recorder.record();
    if (outcome.type !== 'recorded') return;
    const { segment } = outcome;
    if (detectSpeech(segment.levelsDb).ranges.length === 0) {
      recordingFiles.delete(segment.fileName);
      setWasSilent(true);
      return;
    }
    addFile(segment.fileName);
    addPracticeTime(segment.durationMs);
    setSegments((current) => [...current.slice(0, sceneIndex), segment]);
  }

  function keepSegments(): RecordingSegment[] {
    segments.forEach(({ fileName }) => keepFile(fileName));
    return segments;
  }

  return { recorder, segments, wasSilent, recordScene, keepSegments };
}
