const UNITS = ['KB', 'MB', 'GB'];
const BYTES_PER_KB = 1024;

/** Returns `0 KB`, `820 KB`, `3.4 MB` or `120 MB`. Units are binary, as in the 200 MB import limit. */
export function formatByteLength(byteLength: number): string {
  let value = byteLength / BYTES_PER_KB;
  let unitIndex = 0;
  while (Math.round(value) >= BYTES_PER_KB && unitIndex < UNITS.length - 1) {
    value /= BYTES_PER_KB;
    unitIndex += 1;
  }
  const roundedValue = value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
  return [roundedValue, UNITS[unitIndex]].join(' ');
}
