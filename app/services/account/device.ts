import type { AccountServices } from '.';

export function createDeviceAccountServices(): AccountServices {
  return {};
}
