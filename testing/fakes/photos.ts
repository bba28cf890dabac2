import { postPhotos, type UploadOptions } from '@/api/imageSets';
import type { PhotoPicker } from '@/services/photos/photoPicker';
import type { PhotoStore } from '@/services/photos/photoStore';
import type { PhotoUploader } from '@/services/photos/photoUploader';

class FakePhotoPicker implements PhotoPicker {
  /** What the user picks next. It ignores the limit. */
  selectedUris = ['page-1'];
  cameraError: Error | null = null;
  /** What the user picked while the system had ended the app. */
  pendingUris: string[] = [];

  async pickPhotos() {
    return this.selectedUris;
  }

  async takePhoto() {
    if (this.cameraError) throw this.cameraError;
    return ['camera-page'];
  }

  async recoverPhotos() {
    return this.pendingUris.splice(0);
  }
}

/** A photo's file name and URI are its source URI. The source "corrupt" cannot be converted. */
class FakePhotoStore implements PhotoStore {
  readonly fileNames = new Set<string>();

  async importPhoto(sourceUri: string) {
    if (sourceUri === 'corrupt') throw new Error(`Cannot decode sourceUri=${sourceUri}`);
    this.fileNames.add(sourceUri);
    return sourceUri;
  }

  async findUri(fileName: string) {
    return this.fileNames.has(fileName) ? fileName : null;
  }

  async deletePhoto(fileName: string) {
    this.fileNames.delete(fileName);
  }
}

/** Sends the real request, without file parts. */
class FakePhotoUploader implements PhotoUploader {
  readonly uploads: { uris: string[]; idempotencyKey: string }[] = [];

  uploadPhotos(uris: string[], options: UploadOptions) {
    this.uploads.push({ uris, idempotencyKey: options.idempotencyKey });
    return postPhotos([], options);
  }
}

export function createFakePhotoServices() {
  return {
    photoPicker: new FakePhotoPicker(),
    photoStore: new FakePhotoStore(),
    photoUploader: new FakePhotoUploader(),
  };
}
