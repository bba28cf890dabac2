import type { PhotoServices } from '.';

export function createDevicePhotoServices(): PhotoServices {
  return {};
}
