import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { convertPhoto } from './convertPhoto';
import type { PhotoStore } from './photoStore';

const DIRECTORY_NAME = 'page-photos';

// Neither platform backs up the cache directory.
function getFile(fileName: string): File {
  return new File(Paths.cache, DIRECTORY_NAME, fileName);
}

export const devicePhotoStore: PhotoStore = {
  async importPhoto(sourceUri) {
    const fileName = `${randomUUID()}.jpg`;
    new Directory(Paths.cache, DIRECTORY_NAME).create({ idempotent: true });
    await new File(await convertPhoto(sourceUri)).move(getFile(fileName));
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
