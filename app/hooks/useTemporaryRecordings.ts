import { useEffect, useRef } from 'react';

import { useServices } from '@/services';

/** Holds recording files that are deleted when the component unmounts. */
export function useTemporaryRecordings() {
  const { recordingFiles } = useServices();
  /** Null once the component has unmounted. */
  const fileNamesRef = useRef<Set<string> | null>(null);

  useEffect(() => {
    const fileNames = new Set<string>();
    fileNamesRef.current = fileNames;
    return () => {
      fileNamesRef.current = null;
      fileNames.forEach((fileName) => recordingFiles.delete(fileName));
    };
  }, [recordingFiles]);

  return {
    /** After the unmount it deletes the file at once. */
    addFile(fileName: string): void {
      if (fileNamesRef.current) fileNamesRef.current.add(fileName);
      else recordingFiles.delete(fileName);
    },
    /** Exempts the file from deletion. */
    keepFile(fileName: string): void {
      fileNamesRef.current?.delete(fileName);
    },
  };
}
