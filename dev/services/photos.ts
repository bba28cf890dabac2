import type { PhotoServices } from '@/services/photos';

export function createBrowserPhotoServices(): Partial<PhotoServices> {
  return {};
}
