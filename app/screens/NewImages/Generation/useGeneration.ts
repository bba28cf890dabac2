import { useEffect, useState } from 'react';

import type { CreatedImageSet, ImageSet, ImageSetPage } from '@/api/generated';
import { useImageSet } from '@/api/imageSets';
import { GENERATION_TIMEOUT_MS, type GenerationFailure } from '@/domain/imageSets/generation';
import { useDraftStore } from '@/stores/imageSets/draft';
import { classifyFailure, useUploadStore } from '@/stores/imageSets/generation';

/** The part of the progress bar that the upload fills. */
const UPLOAD_SHARE = 0.3;

export interface RunningGeneration {
  status: 'running';
  /** Null once the upload has finished. */
  uploadFraction: number | null;
  pages: { fileName: string; status: ImageSetPage['status'] | 'waiting' }[];
  fraction: number;
  isOffline: boolean;
}

export interface ReadyGeneration {
  status: 'ready';
  imageSet: ImageSet;
  credentials: CreatedImageSet;
}

type Generation =
  | RunningGeneration
  | ReadyGeneration
  | { status: 'failed'; failure: GenerationFailure }
  | { status: 'loading' };

function useIsOverdue(startedAt: number | null): boolean {
  const [checkedAt, setCheckedAt] = useState(Date.now);
  const deadline = startedAt === null ? null : startedAt + GENERATION_TIMEOUT_MS;
  useEffect(() => {
    if (deadline === null) return;
    const timer = setTimeout(() => setCheckedAt(deadline), Math.max(0, deadline - Date.now()));
    return () => clearTimeout(timer);
  }, [deadline]);
  return deadline !== null && checkedAt >= deadline;
}

/** Combines the draft, its upload and the server's set into the state that the screens show. */
export function useGeneration(): Generation {
  const { photos, startedAt, credentials } = useDraftStore();
  const upload = useUploadStore();
  const { imageSet, error } = useImageSet(credentials);
  const isOverdue = useIsOverdue(startedAt);
  const readFailure = error ? classifyFailure(error) : null;
  const isTransient = readFailure === 'offline' || readFailure === 'error';

  if (startedAt === null) return { status: 'loading' };
  if (upload.failure) return { status: 'failed', failure: upload.failure };
  if (readFailure && !isTransient) return { status: 'failed', failure: readFailure };
  if (credentials && imageSet?.status === 'ready')
    return { status: 'ready', imageSet, credentials };
  if (imageSet?.status === 'failed') {
    return { status: 'failed', failure: imageSet.error === 'timeout' ? 'timeout' : 'error' };
  }
  if (isOverdue) {
    // After a restart, the set may well have finished meanwhile.
    const isUnread = credentials !== null && !imageSet && !readFailure;
    return isUnread
      ? { status: 'loading' }
      : { status: 'failed', failure: readFailure ?? 'timeout' };
  }

  const pages = photos.map((fileName, index) => ({
    fileName,
    status: imageSet?.pages[index]?.status ?? ('waiting' as const),
  }));
  const readCount = imageSet?.pages.filter(({ status }) => status !== 'pending').length ?? 0;
  return {
    status: 'running',
    uploadFraction: credentials ? null : upload.fraction,
    pages,
    fraction: credentials
      ? UPLOAD_SHARE + ((1 - UPLOAD_SHARE) * readCount) / pages.length
      : UPLOAD_SHARE * upload.fraction,
    isOffline: readFailure === 'offline',
  };
}
