import { useState } from 'react';

import type { RecordingSegment } from '@/domain/recording';
import { detectSpeech } from '@/domain/speechDetection';
import { useProgressActions } from '@/hooks/useProgress';
import { useRecorder } from '@/hooks/useRecorder';
import { useServices } from '@/services';

/** Moves through the scenes and records one segment each. It starts after the last of `segments`. */
export function useSceneRecorder(
  segments: readonly RecordingSegment[],
  onSegmentsChange: (segments: RecordingSegment[]) => void,
) {
  const { recordingFiles } = useServices();
  const { addPracticeTime } = useProgressActions();
  const recorder = useRecorder();
  const [sceneIndex, setSceneIndex] = useState(segments.length);
  const [notice, setNotice] = useState<'resumed' | 'nothingHeard' | null>(
    segments.length > 0 ? 'resumed' : null,
  );

  async function recordScene(): Promise<void> {
    setNotice(null);
    const outcome = await recorder.record();
    if (outcome.type !== 'recorded') return;
    const { segment } = outcome;
    if (detectSpeech(segment.levelsDb).ranges.length === 0) {
      recordingFiles.delete(segment.fileName);
      setNotice('nothingHeard');
      return;
    }
    addPracticeTime(segment.durationMs);
    onSegmentsChange([
      ...segments.slice(0, sceneIndex),
      segment,
      ...segments.slice(sceneIndex + 1),
    ]);
  }

  function moveBy(offset: 1 | -1): void {
    setNotice(null);
    setSceneIndex(sceneIndex + offset);
  }

  return { recorder, sceneIndex, notice, recordScene, moveBy };
}
