export function formatSize(bytes: number): string {
  return bytes > 999e6 ? `${(bytes / 1e9).toFixed(1)} GB` : `${Math.ceil(bytes / 1e6)} MB`;
}
