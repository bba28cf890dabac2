import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { convertPhoto } from './convertPhoto';
import type { PhotoStore } from './photoStore';

const DIRECTORY_NAME = 'page-photos';

// Neither platform backs up the cache directory.
function getFile(fileName: string): File {
  return new File(Paths.cache, DIRECTORY_NAME, fileName);
}

/** The picker copies each original, with its location, into the cache and never deletes it. */
function deleteCachedOriginal(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const devicePhotoStore: PhotoStore = {
  async importPhoto(sourceUri) {
    const fileName = `${randomUUID()}.jpg`;
    new Directory(Paths.cache, DIRECTORY_NAME).create({ idempotent: true });
    try {
      await new File(await convertPhoto(sourceUri)).move(getFile(fileName));
    } finally {
      deleteCachedOriginal(sourceUri);
    }
    return fileName;
  },
  async findUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  async deletePhoto(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
