import type { ScannerServices } from '@/services/scanner';

export function createBrowserScannerServices(): Partial<ScannerServices> {
  return {};
}
