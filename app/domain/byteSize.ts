/** Formats a size in decimal units, as both platforms' storage settings do. */
export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes < 999_500) return `${Math.round(sizeBytes / 1e3)} KB`;
  if (sizeBytes < 999_950_000) return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  return `${(sizeBytes / 1e9).toFixed(1)} GB`;
}
