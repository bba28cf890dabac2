import { createFakeAccountServices } from './account';
import { createFakeAudioServices } from './audio';
import { createFakeFileServices } from './files';
import { createFakePhotoServices } from './photos';
import { createFakeScannerServices } from './scanner';
import { createFakeVideoServices } from './video';

export function createFakeServices() {
  return {
    ...createFakeAccountServices(),
    ...createFakeAudioServices(),
    ...createFakeFileServices(),
    ...createFakePhotoServices(),
    ...createFakeScannerServices(),
    ...createFakeVideoServices(),
  };
}
