import { useEffect, useRef } from 'react';

import { useServices } from '@/services';
import { addTemporaryFile, deleteTemporaryFiles } from '@/stores/unsavedRecordings';

/** Holds recording files that are deleted when the component unmounts. */
export function useTemporaryRecordings() {
  const { recordingFiles } = useServices();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      deleteTemporaryFiles(recordingFiles);
    };
  }, [recordingFiles]);

  return {
    /** After the unmount it deletes the file at once. */
    addFile(fileName: string): void {
      if (isMountedRef.current) addTemporaryFile(fileName);
      else recordingFiles.delete(fileName);
    },
  };
}
