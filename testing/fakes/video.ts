export function createFakeVideoServices() {
  return {};
}
