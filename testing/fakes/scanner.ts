export function createFakeScannerServices() {
  return {};
}
