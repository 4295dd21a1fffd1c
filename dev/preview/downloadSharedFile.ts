import type { SharedFile } from '../../src/shared/ports';

/** A desktop browser has no share sheet, so the file is downloaded. */
export async function downloadSharedFile({ uri, fileName }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
