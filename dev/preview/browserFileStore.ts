// Files are kept in the Cache API, which survives a reload as a phone's files survive a restart.
import type { FileInfo, FileStore } from '../../src/shared/ports';

const MODIFIED_AT_HEADER = 'x-modified-at';
const cachePromise = caches.open('files');
// A file keeps its URI, as it does on a phone. A new object URL would reload the image or PDF that shows it.
const urisByVersion = new Map<string, string>();

async function readFile(name: string): Promise<File | undefined> {
  const response = await (await cachePromise).match(`/${name}`);
  if (!response) {
    return undefined;
  }
  const blob = await response.blob();
  return new File([blob], name, {
    type: blob.type,
    lastModified: Number(response.headers.get(MODIFIED_AT_HEADER)),
  });
}

async function readExistingFile(name: string): Promise<File> {
  const file = await readFile(name);
  if (!file) {
    throw new Error(`file ${name} does not exist`);
  }
  return file;
}

async function writeFile(name: string, content: Blob): Promise<void> {
  await (
    await cachePromise
  ).put(`/${name}`, new Response(content, { headers: { [MODIFIED_AT_HEADER]: String(Date.now()) } }));
}

async function listNames(directory: string): Promise<string[]> {
  const requests = await (await cachePromise).keys();
  return requests
    .map(request => decodeURI(new URL(request.url).pathname.slice(1)))
    .filter(name => name.startsWith(`${directory}/`));
}

async function getFileInfo(name: string): Promise<FileInfo> {
  const { size, lastModified } = await readExistingFile(name);
  return { name, sizeBytes: size, modifiedAtMs: lastModified };
}

export const browserFileStore: FileStore = {
  async getUri(name) {
    const file = await readFile(name);
    if (!file) {
      return null;
    }
    const version = `${name}@${file.lastModified}`;
    const uri = urisByVersion.get(version) ?? URL.createObjectURL(file);
    urisByVersion.set(version, uri);
    return uri;
  },
  async copyFromUri(sourceUri, name) {
    await writeFile(name, await (await fetch(sourceUri)).blob());
  },
  writeBase64: (name, base64) =>
    browserFileStore.copyFromUri(`data:application/octet-stream;base64,${base64}`, name),
  async downloadFile(url, headers, name) {
    const response = await fetch(url, { headers });
    if (response.status !== 200) {
      return { status: response.status, errorBody: await response.text() };
    }
    await writeFile(name, await response.blob());
    return { status: response.status };
  },
  async uploadFile(url, headers, name) {
    const response = await fetch(url, { method: 'POST', headers, body: await readExistingFile(name) });
    return { status: response.status, errorBody: await response.text() };
  },
  createUploadPart: readExistingFile,
  async moveFile(sourceName, targetName) {
    await writeFile(targetName, await readExistingFile(sourceName));
    await browserFileStore.deletePath(sourceName);
  },
  listFiles: async directory => Promise.all((await listNames(directory)).map(getFileInfo)),
  async deletePath(name) {
    const cache = await cachePromise;
    await Promise.all([name, ...(await listNames(name))].map(fileName => cache.delete(`/${fileName}`)));
  },
};
