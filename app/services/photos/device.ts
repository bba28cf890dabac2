import type { PhotoServices } from '.';
import { devicePhotoStore } from './devicePhotoStore';
import { devicePhotoUploader } from './devicePhotoUploader';
import { expoPhotoPicker } from './expoPhotoPicker';

export function createDevicePhotoServices(): PhotoServices {
  return {
    photoPicker: expoPhotoPicker,
    photoStore: devicePhotoStore,
    photoUploader: devicePhotoUploader,
  };
}
