import { AxiosError, isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { getErrorCode, getErrorStatus, isOfflineError } from '@/api/errors';
import type { GenerationFailure } from '@/domain/imageSets/generation';
import type { PhotoServices } from '@/services/photos';
import type { PhotoStore } from '@/services/photos/photoStore';

import { queueServerDeletion } from './deletions';
import { EMPTY_DRAFT, useDraftStore } from './draft';

const FAILURES_BY_STATUS: Partial<Record<number, GenerationFailure>> = {
  403: 'subscription',
  404: 'expired',
  413: 'photoTooLarge',
  422: 'invalidPhoto',
  429: 'rateLimited',
};

interface UploadState {
  fraction: number;
  failure: GenerationFailure | null;
}

export const useUploadStore = create<UploadState>(() => ({ fraction: 0, failure: null }));

let uploadController: AbortController | null = null;

export function classifyFailure(error: unknown): GenerationFailure {
  if (isOfflineError(error)) return 'offline';
  if (getErrorCode(error) === 'no_english_text') return 'noEnglish';
  return FAILURES_BY_STATUS[getErrorStatus(error) ?? 0] ?? 'error';
}

/** The upload's timeout is the generation's, so reaching it does not mean that the phone is offline. */
function classifyUploadFailure(error: unknown): GenerationFailure {
  const isTimeout = isAxiosError(error) && error.code === AxiosError.ECONNABORTED;
  return isTimeout ? 'timeout' : classifyFailure(error);
}

export function abortUpload(): void {
  uploadController?.abort();
  useUploadStore.setState(useUploadStore.getInitialState());
}

/** Uploads the draft's photos, replacing any upload in progress. It outlives the screen. */
export async function startUpload({ photoStore, photoUploader }: PhotoServices): Promise<void> {
  abortUpload();
  uploadController = new AbortController();
  const { signal } = uploadController;
  const draft = useDraftStore.getState();
  const idempotencyKey = draft.idempotencyKey ?? randomUUID();
  useDraftStore.setState({ idempotencyKey, startedAt: Date.now(), credentials: null });
  try {
    const foundUris = await Promise.all(draft.photos.map((name) => photoStore.findUri(name)));
    const uris = foundUris.filter((uri) => uri !== null);
    if (uris.length < foundUris.length) return useUploadStore.setState({ failure: 'photoMissing' });
    const credentials = await photoUploader.uploadPhotos(uris, {
      idempotencyKey,
      signal,
      onProgress: (fraction) => useUploadStore.setState({ fraction }),
    });
    // The set may be deleted later, and a repeated key would then reuse its id.
    if (!signal.aborted) useDraftStore.setState({ credentials, idempotencyKey: null });
  } catch (error) {
    if (!signal.aborted) useUploadStore.setState({ failure: classifyUploadFailure(error) });
  }
}

/** Discards the generated cards, on the server too, and keeps the photos. */
export function cancelGeneration(): void {
  abortUpload();
  const { credentials } = useDraftStore.getState();
  if (credentials) queueServerDeletion(credentials);
  useDraftStore.setState({ startedAt: null, credentials: null });
}

export function clearDraft(photoStore: PhotoStore): void {
  const { photos } = useDraftStore.getState();
  useDraftStore.setState(EMPTY_DRAFT);
  void Promise.allSettled(photos.map((fileName) => photoStore.deletePhoto(fileName)));
}
