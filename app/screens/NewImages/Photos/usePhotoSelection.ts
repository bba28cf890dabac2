import { useState } from 'react';

import { MAX_PHOTO_COUNT, moveItem } from '@/domain/imageSets/generation';
import { useServices } from '@/services';
import { CameraDeniedError } from '@/services/photos/photoPicker';
import { setDraftPhotos, useDraftStore } from '@/stores/imageSets/draft';
import { useSessionStore } from '@/stores/session';

export type PhotoSource = 'library' | 'camera';
export type PhotoNotice = 'limit' | 'unreadable' | 'cameraDenied' | 'offline';

export function usePhotoSelection() {
  const { photoPicker, photoStore } = useServices();
  const photos = useDraftStore((draft) => draft.photos);
  const [pendingCount, setPendingCount] = useState(0);
  const [notice, setNotice] = useState<PhotoNotice | null>(null);
  const freeCount = MAX_PHOTO_COUNT - photos.length - pendingCount;

  // One at a time, because a decoded camera photo takes 50 MB or more.
  async function importPhotos(uris: string[]): Promise<void> {
    const { childId } = useSessionStore.getState();
    setPendingCount((count) => count + uris.length);
    for (const uri of uris) {
      try {
        const fileName = await photoStore.importPhoto(uri);
        if (useSessionStore.getState().childId !== childId)
          return await photoStore.deletePhoto(fileName);
        setDraftPhotos([...useDraftStore.getState().photos, fileName].slice(0, MAX_PHOTO_COUNT));
      } catch {
        setNotice('unreadable');
      }
      setPendingCount((count) => count - 1);
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    setNotice(null);
    try {
      const uris = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(freeCount));
      if (uris.length > freeCount) setNotice('limit');
      await importPhotos(uris.slice(0, freeCount));
    } catch (error) {
      setNotice(error instanceof CameraDeniedError ? 'cameraDenied' : 'unreadable');
    }
  }

  function removePhoto(fileName: string): void {
    setNotice(null);
    setDraftPhotos(photos.filter((name) => name !== fileName));
    // The system purges a cached file that could not be deleted.
    photoStore.deletePhoto(fileName).catch(() => undefined);
  }

  function movePhoto(fileName: string, offset: number): void {
    setDraftPhotos(moveItem(photos, photos.indexOf(fileName), offset));
  }

  const isFull = freeCount <= 0;
  return { photos, pendingCount, isFull, notice, setNotice, addPhotos, removePhoto, movePhoto };
}
