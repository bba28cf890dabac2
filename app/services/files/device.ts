import { createDeviceFileStore } from './deviceFileStore';
import type { FileServices } from './index';

export function createDeviceFileServices(): FileServices {
  return { fileStore: createDeviceFileStore() };
}
