import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { SharedFile } from '../ports';
import { deleteIfPresent, toFilePath, toFileUri } from './fileStore';

const { fs } = BlobUtil;

export async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  // On Android, react-native-share's FileProvider exposes the cache directory but not the documents directory.
  const directory = `${fs.dirs.CacheDir}/shared`;
  const path = `${directory}/${fileName}`;
  // The receiving app can read the copy after `open` resolves, so it is deleted by the next call.
  await deleteIfPresent(directory);
  await fs.mkdir(directory);
  await fs.cp(toFilePath(uri), path);
  await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
}
