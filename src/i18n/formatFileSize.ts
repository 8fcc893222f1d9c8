import { round } from 'es-toolkit';

const BYTES_PER_KILOBYTE = 1024;

/** `1 KB`, `340 KB`, `2.4 MB`, `50 MB`, `1.2 GB`. Both languages write the units in Latin letters. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = round(kilobytes / 1024, 1);
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${round(megabytes / 1024, 1)} GB`;
}
