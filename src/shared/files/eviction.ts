import { sortBy } from '../lib/collections';
import type { FileInfo } from '../ports';

export const MAX_CACHE_BYTES = 300 * 1024 * 1024;

/** Returns the oldest files that are not protected, until the rest fit in MAX_CACHE_BYTES. */
export function selectFilesToEvict(
  files: readonly FileInfo[],
  isProtected: (file: FileInfo) => boolean,
): FileInfo[] {
  let excessBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0) - MAX_CACHE_BYTES;
  const evictedFiles: FileInfo[] = [];
  for (const file of sortBy(files, ({ modifiedAtMs }) => modifiedAtMs)) {
    if (excessBytes > 0 && !isProtected(file)) {
      evictedFiles.push(file);
      excessBytes -= file.sizeBytes;
    }
  }
  return evictedFiles;
}
