import BlobUtil from 'react-native-blob-util';
import { generateId } from '../lib/generateId';
import { Mutex } from '../lib/Mutex';
import type { FileStore } from '../ports';
import { downloadToPath, uploadFromPath } from './fileTransfers';

const FILE_SCHEME = 'file://';

const { fs } = BlobUtil;

// Creating, deleting and replacing each take several native calls, which must not interleave.
const mutex = new Mutex();

function getPath(name: string): string {
  return `${fs.dirs.DocumentDir}/members/${name}`;
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

function getFileUri(name: string): string {
  return toFileUri(getPath(name));
}

async function createParentDirectory(path: string): Promise<void> {
  const directory = path.slice(0, path.lastIndexOf('/'));
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** `mv` replaces an existing target on Android, and fails on iOS. */
function replaceFile(sourcePath: string, targetPath: string): Promise<void> {
  return mutex.runExclusive(async () => {
    if (!(await fs.exists(sourcePath))) {
      throw new Error(`sourcePath=${sourcePath} does not exist`);
    }
    await createParentDirectory(targetPath);
    await deleteIfPresent(targetPath);
    await fs.mv(sourcePath, targetPath);
  });
}

/** Gives `operation` an unused path beside `name`, so that a failed write never leaves `name` incomplete. */
async function runWithTemporaryPath<Result>(
  name: string,
  operation: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = `${getPath(name)}.${generateId()}.tmp`;
  await mutex.runExclusive(() => createParentDirectory(temporaryPath));
  try {
    return await operation(temporaryPath);
  } finally {
    await mutex.runExclusive(() => deleteIfPresent(temporaryPath));
  }
}

export const fileStore: FileStore = {
  async getUri(name) {
    const isPresent = await mutex.runExclusive(() => fs.exists(getPath(name)));
    return isPresent ? getFileUri(name) : null;
  },

  copyFromUri(sourceUri, name) {
    return runWithTemporaryPath(name, async temporaryPath => {
      // On iOS, `cp` accepts a path but not a URI.
      await fs.cp(toFilePath(sourceUri), temporaryPath);
      await replaceFile(temporaryPath, getPath(name));
    });
  },

  writeBase64(name, base64) {
    return runWithTemporaryPath(name, async temporaryPath => {
      await fs.writeFile(temporaryPath, base64, 'base64');
      await replaceFile(temporaryPath, getPath(name));
    });
  },

  downloadFile(url, headers, name, onProgress) {
    return runWithTemporaryPath(name, async temporaryPath => {
      const result = await downloadToPath(url, headers, temporaryPath, onProgress);
      if (result.status === 200) {
        await replaceFile(temporaryPath, getPath(name));
      }
      return result;
    });
  },

  uploadFile(url, headers, name, onProgress) {
    return uploadFromPath(url, headers, getPath(name), onProgress);
  },

  async createUploadPart(name) {
    // Android requires a `type`. The server reads the format from the content.
    return {
      uri: getFileUri(name),
      name: name.slice(name.lastIndexOf('/') + 1),
      type: 'application/octet-stream',
    };
  },

  moveFile(sourceName, targetName) {
    return replaceFile(getPath(sourceName), getPath(targetName));
  },

  async listFiles(directory) {
    const path = getPath(directory);
    const entries = await mutex.runExclusive(async () => ((await fs.exists(path)) ? fs.lstat(path) : []));
    // `lstat` returns strings for fields that its types declare as numbers.
    return entries
      .filter(entry => entry.type === 'file')
      .map(entry => ({
        name: `${directory}/${entry.filename}`,
        sizeBytes: Number(entry.size),
        modifiedAtMs: Number(entry.lastModified),
      }));
  },

  deletePath(name) {
    return mutex.runExclusive(() => deleteIfPresent(getPath(name)));
  },
};
