import { randomUUID } from 'expo-crypto';

import { postPhotos } from '@/api/imageSets';
import type { PhotoServices } from '@/services/photos';
import { convertPhoto } from '@/services/photos/convertPhoto';
import type { PhotoStore } from '@/services/photos/photoStore';
import type { PhotoUploader } from '@/services/photos/photoUploader';

import { createBrowserFileStore } from './files';

function createBrowserPhotoStore(): PhotoStore {
  const fileStore = createBrowserFileStore('myna-photos');
  return {
    async importPhoto(sourceUri) {
      const fileName = `${randomUUID()}.jpg`;
      const uri = await convertPhoto(sourceUri);
      await fileStore.downloadFile(uri, fileName, new AbortController().signal);
      return fileName;
    },
    async findUri(fileName) {
      await fileStore.initialize();
      return fileStore.findFile(fileName)?.uri ?? null;
    },
    deletePhoto: (fileName) => fileStore.deleteFile(fileName),
  };
}

const browserPhotoUploader: PhotoUploader = {
  async uploadPhotos(uris, options) {
    const blobs = await Promise.all(uris.map(async (uri) => (await fetch(uri)).blob()));
    return postPhotos(blobs, options);
  },
};

export function createBrowserPhotoServices(): Partial<PhotoServices> {
  return { photoStore: createBrowserPhotoStore(), photoUploader: browserPhotoUploader };
}
