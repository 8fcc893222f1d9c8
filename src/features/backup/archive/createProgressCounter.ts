/** Receives a whole number from 0 to 100. */
export type ProgressListener = (percent: number) => void;

/** Returns a function that adds to the processed bytes, and calls `onProgress` when the percentage changes. */
export function createProgressCounter(totalBytes: number, onProgress?: ProgressListener) {
  let processedBytes = 0;
  const getPercent = () => Math.floor((processedBytes * 100) / totalBytes);

  return function addProcessedBytes(byteCount: number): void {
    const previousPercent = getPercent();
    processedBytes += byteCount;
    if (getPercent() > previousPercent) onProgress?.(getPercent());
  };
}
