import { z } from 'zod';

import type { RecordingFiles } from '@/services/audio/recorder';

import { createPersistedStore } from './persistedStore';

/** Audio that no stored recording refers to. Persisted, so that the start after a kill finds it. */
const useUnsavedRecordingsStore = createPersistedStore({
  name: 'unsavedRecordings',
  owner: 'child',
  version: 1,
  schema: z.object({ isRecording: z.boolean(), temporaryFileNames: z.array(z.string()) }),
  initialState: { isRecording: false, temporaryFileNames: [] },
});

export function setIsRecording(isRecording: boolean): void {
  if (useUnsavedRecordingsStore.getState().isRecording !== isRecording) {
    useUnsavedRecordingsStore.setState({ isRecording });
  }
}

export function addTemporaryFile(fileName: string): void {
  useUnsavedRecordingsStore.setState(({ temporaryFileNames }) => ({
    temporaryFileNames: [...temporaryFileNames, fileName],
  }));
}

export function deleteTemporaryFiles(files: RecordingFiles): void {
  const { temporaryFileNames } = useUnsavedRecordingsStore.getState();
  if (temporaryFileNames.length === 0) return;
  temporaryFileNames.forEach((fileName) => files.delete(fileName));
  useUnsavedRecordingsStore.setState({ temporaryFileNames: [] });
}

/** Deletes the files that a killed process left, and reports whether it was recording. */
export function discardUnsavedRecordings(files: RecordingFiles): { wasRecording: boolean } {
  const wasRecording = useUnsavedRecordingsStore.getState().isRecording;
  setIsRecording(false);
  files.deletePartialFiles();
  deleteTemporaryFiles(files);
  return { wasRecording };
}
