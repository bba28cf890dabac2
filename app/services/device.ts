import type { Services } from '.';
import { createDeviceAccountServices } from './account/device';
import { createDeviceAudioServices } from './audio/device';
import { createDeviceFileServices } from './files/device';
import { createDevicePhotoServices } from './photos/device';
import { createDeviceScannerServices } from './scanner/device';
import { createDeviceVideoServices } from './video/device';

export function createDeviceServices(): Services {
  return {
    ...createDeviceAccountServices(),
    ...createDeviceAudioServices(),
    ...createDeviceFileServices(),
    ...createDevicePhotoServices(),
    ...createDeviceScannerServices(),
    ...createDeviceVideoServices(),
  };
}
