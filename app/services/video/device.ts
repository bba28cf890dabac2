import type { VideoServices } from '.';

export function createDeviceVideoServices(): VideoServices {
  return {};
}
