import type { CreatedImageSet } from '@/api/generated';
import type { UploadOptions } from '@/api/imageSets';

export interface PhotoUploader {
  uploadPhotos(uris: string[], options: UploadOptions): Promise<CreatedImageSet>;
}
