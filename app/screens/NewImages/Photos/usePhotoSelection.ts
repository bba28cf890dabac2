import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { MAX_PHOTO_COUNT, moveItem } from '@/domain/imageSets/generation';
import { useServices } from '@/services';
import { CameraDeniedError } from '@/services/photos/photoPicker';
import { setDraftPhotos, useDraftStore } from '@/stores/imageSets/draft';
import { useSessionStore } from '@/stores/session';

export type PhotoSource = 'library' | 'camera';
export type PhotoNotice = 'unreadable' | 'cameraDenied' | 'offline';

export function usePhotoSelection() {
  const { t } = useTranslation();
  const { photoPicker, photoStore } = useServices();
  const photos = useDraftStore((draft) => draft.photos);
  // The picker has left the screen long before it has fetched photos that are stored in the cloud.
  const [isPicking, setIsPicking] = useState(false);
  const [pendingCount, setPendingCount] = useState(0);
  const [notice, setNotice] = useState<PhotoNotice | null>(null);
  const freeCount = MAX_PHOTO_COUNT - photos.length - pendingCount;

  // A toast, because seven photos scroll a banner off a small screen.
  function reportLimit(): void {
    showToast(t('imageSets.photos.limit', { max: MAX_PHOTO_COUNT }));
  }

  // One at a time, because a decoded camera photo takes 50 MB or more.
  async function importPhotos(pickedUris: string[]): Promise<void> {
    if (pickedUris.length === 0) return;
    if (pickedUris.length > freeCount) reportLimit();
    const uris = pickedUris.slice(0, freeCount);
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
    if (isPicking) return;
    setNotice(null);
    setIsPicking(true);
    try {
      const uris = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(freeCount));
      void importPhotos(uris);
    } catch (error) {
      setNotice(error instanceof CameraDeniedError ? 'cameraDenied' : 'unreadable');
    }
    setIsPicking(false);
  }

  const importRecoveredPhotos = useEffectEvent(importPhotos);
  useEffect(() => {
    photoPicker.recoverPhotos().then(importRecoveredPhotos, () => setNotice('unreadable'));
  }, [photoPicker]);

  function removePhoto(fileName: string): void {
    setNotice(null);
    setDraftPhotos(photos.filter((name) => name !== fileName));
    // The system purges a cached file that could not be deleted.
    photoStore.deletePhoto(fileName).catch(() => undefined);
  }

  function movePhoto(fileName: string, offset: number): void {
    setDraftPhotos(moveItem(photos, photos.indexOf(fileName), offset));
  }

  return {
    photos,
    pendingCount,
    isPicking,
    isFull: freeCount <= 0,
    notice,
    setNotice,
    reportLimit,
    addPhotos,
    removePhoto,
    movePhoto,
  };
}
