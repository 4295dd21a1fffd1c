import type { FileInfo } from '../ports';

/** Returns the file's name without its directory. */
export function getBaseName({ name }: FileInfo): string {
  return name.slice(name.lastIndexOf('/') + 1);
}
