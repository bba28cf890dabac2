import type { ScannerServices } from '.';

export function createDeviceScannerServices(): ScannerServices {
  return {};
}
