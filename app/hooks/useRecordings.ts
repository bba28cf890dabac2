import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import type { MarkResult } from '@/domain/progress/records';
import type { Recording, RecordingSegment } from '@/domain/recording';
import { useServices } from '@/services';
import {
  addRecording,
  loadRecordings,
  markRecording,
  useRecordingsStore,
} from '@/stores/recordings';

const NO_RECORDINGS: Recording[] = [];

export function createRecording(segments: RecordingSegment[]): Recording {
  return { id: randomUUID(), createdAt: Date.now(), segments, result: null };
}

/** The current child's recordings of one card, story sentence or story step, newest first. */
export function useRecordings(targetId: string) {
  const { recordingFiles } = useServices();
  const recordings = useRecordingsStore((state) => state[targetId]);

  useEffect(() => {
    void loadRecordings(targetId, recordingFiles);
  }, [targetId, recordingFiles]);

  return {
    recordings: recordings ?? NO_RECORDINGS,
    isLoaded: recordings !== undefined,
    save: (recording: Recording) => void addRecording(targetId, recording, recordingFiles),
    mark: (id: string, result: MarkResult) => void markRecording(targetId, id, result),
  };
}

export type TargetRecordings = ReturnType<typeof useRecordings>;
