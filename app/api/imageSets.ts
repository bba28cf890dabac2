import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { waitForDuration } from '@/domain/delay';
import { GENERATION_TIMEOUT_MS } from '@/domain/imageSets/generation';

import { http, resolveApiUrl } from './client';
import { getErrorStatus } from './errors';
import { useServerEvent } from './events';
import {
  deleteImageSet,
  getImageSet,
  replaceImageSetCards,
  retryImageSet,
  type CardInput,
  type CardSet,
  type CreatedImageSet,
  type ImageSet,
} from './generated';

const POLL_INTERVAL_MS = 2000;
const AUDIO_POLL_INTERVAL_MS = 700;

export interface UploadOptions {
  /** Uploads with the same key create one set. */
  idempotencyKey: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Written by hand, because the generated serializer cannot send React Native's file parts. */
export async function postPhotos(
  photos: Blob[],
  { idempotencyKey, signal, onProgress }: UploadOptions,
): Promise<CreatedImageSet> {
  const form = new FormData();
  photos.forEach((photo) => form.append('photos', photo));
  const response = await http.post<CreatedImageSet>(resolveApiUrl('/image-sets'), form, {
    headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
    timeout: GENERATION_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return response.data;
}

function createRequest({ id, secret }: CreatedImageSet) {
  return { path: { imageSetId: id }, headers: { 'X-Image-Set-Secret': secret } };
}

function isUnfinished(imageSet: ImageSet | undefined, error: unknown): boolean {
  const status = getErrorStatus(error);
  if (status !== undefined && status < 500) return false;
  return !imageSet || imageSet.status === 'processing' || imageSet.mediaStatus === 'pending';
}

function getImageSetQuery(credentials: CreatedImageSet | null) {
  return queryOptions({
    queryKey: ['imageSet', credentials?.id],
    queryFn: async ({ signal }) =>
      credentials && (await getImageSet({ ...createRequest(credentials), signal })).data,
    enabled: credentials !== null,
    // Its photo URLs expire, and every action on it needs the server.
    persister: undefined,
    refetchInterval: ({ state }) =>
      isUnfinished(state.data ?? undefined, state.error) && POLL_INTERVAL_MS,
  });
}

/** Reads a set, and follows it until its cards and audio are finished. */
export function useImageSet(credentials: CreatedImageSet | null) {
  const { data, error, refetch } = useQuery(getImageSetQuery(credentials));
  const imageSet = data ?? undefined;
  const isFollowed = credentials !== null && isUnfinished(imageSet, error);
  useServerEvent(isFollowed ? `image-set:${credentials.id}` : null, () => void refetch());
  return { imageSet, error, refetch };
}

async function storeImageSet(
  queryClient: QueryClient,
  credentials: CreatedImageSet,
  imageSet: ImageSet,
): Promise<void> {
  const { queryKey } = getImageSetQuery(credentials);
  // A poll that started before the change would bring back the previous state.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, imageSet);
}

export function useImageSetRetry(onRestart: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (credentials: CreatedImageSet) => retryImageSet(createRequest(credentials)),
    onSuccess: ({ data }, credentials) => {
      onRestart();
      return storeImageSet(queryClient, credentials, data);
    },
  });
}

export function useCardReplacement(credentials: CreatedImageSet) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cards: CardInput[]) =>
      replaceImageSetCards({ ...createRequest(credentials), body: { cards } }),
    onSuccess: ({ data }) => storeImageSet(queryClient, credentials, data),
  });
}

/** Waits until the audio of the set's cards is rendered. Returns null if the render fails. */
export async function waitForCardSet(
  credentials: CreatedImageSet,
  signal: AbortSignal,
): Promise<CardSet | null> {
  const request = { ...createRequest(credentials), signal };
  let { data: imageSet } = await getImageSet(request);
  if (imageSet.mediaStatus === 'failed') imageSet = (await retryImageSet(request)).data;
  while (imageSet.mediaStatus === 'pending') {
    await waitForDuration(AUDIO_POLL_INTERVAL_MS);
    imageSet = (await getImageSet(request)).data;
  }
  return imageSet.cardSet;
}

/** Resolves once the server has no copy of the set, also if it had expired already. */
export async function deleteServerImageSet(credentials: CreatedImageSet): Promise<void> {
  try {
    await deleteImageSet(createRequest(credentials));
  } catch (error) {
    if (getErrorStatus(error) !== 404) throw error;
  }
}
