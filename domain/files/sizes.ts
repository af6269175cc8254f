const KB = 1024;
const MB = 1024 * KB;

export function formatSize(bytes: number) {
  if (bytes < KB) return `${bytes} B`;
  if (bytes < 1000 * KB) return `${Math.round(bytes / KB)} KB`;
  return `${Number((bytes / MB).toFixed(1))} MB`;
}
