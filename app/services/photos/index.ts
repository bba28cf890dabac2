import type { PhotoPicker } from './photoPicker';
import type { PhotoStore } from './photoStore';
import type { PhotoUploader } from './photoUploader';

export interface PhotoServices {
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  photoUploader: PhotoUploader;
}
