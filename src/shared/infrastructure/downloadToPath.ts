import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import { REQUEST_ID_HEADER } from '../api/HttpClient';
import type { DownloadResult } from '../ports';

const DOWNLOAD_TIMEOUT_MS = 120_000;

async function fetchToPath(
  url: string,
  headers: Record<string, string>,
  path: string,
): Promise<FetchBlobResponse> {
  // The API never redirects a download, and `headers` must not reach another host.
  const task = BlobUtil.config({ path, followRedirect: false }).fetch('GET', url, headers);
  // On Android the library's `timeout` covers only the connection, so a stalled transfer would never end.
  const timer = setTimeout(() => task.cancel(), DOWNLOAD_TIMEOUT_MS);
  try {
    return await task;
  } finally {
    clearTimeout(timer);
  }
}

/** On iOS the library ignores write errors, so a full disk leaves a truncated file. */
async function checkFileSize(path: string, responseHeaders: Headers): Promise<void> {
  const contentLength = responseHeaders.get('content-length');
  if (contentLength === null || responseHeaders.has('content-encoding')) {
    return;
  }
  const { size } = await BlobUtil.fs.stat(path);
  if (size !== Number(contentLength)) {
    throw new Error(`the downloaded file has size=${size}, expected ${contentLength}`);
  }
}

/** Writes the response body to `path` whatever the status. Status 200 means a complete file from the API. */
export async function downloadToPath(
  url: string,
  headers: Record<string, string>,
  path: string,
): Promise<DownloadResult> {
  const responseInfo = (await fetchToPath(url, headers, path)).info();
  const { status } = responseInfo;
  if (status !== 200) {
    return { status, errorBody: await BlobUtil.fs.readFile(path, 'utf8') };
  }
  const responseHeaders = new Headers(responseInfo.headers);
  if (!responseHeaders.has(REQUEST_ID_HEADER)) {
    throw new Error(`the response has no ${REQUEST_ID_HEADER} header`);
  }
  await checkFileSize(path, responseHeaders);
  return { status };
}
