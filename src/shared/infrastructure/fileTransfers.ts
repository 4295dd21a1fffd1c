import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { REQUEST_ID_HEADER } from '../api/HttpClient';
import type { ProgressListener, TransferResult } from '../ports';

// A transfer may take any time, as long as it keeps moving.
const STALL_TIMEOUT_MS = 120_000;

async function waitForTransfer(
  task: StatefulPromise<FetchBlobResponse>,
  progressEvent: 'progress' | 'uploadProgress',
  onProgress: ProgressListener | undefined,
): Promise<FetchBlobResponse> {
  // On Android the library's `timeout` does not cover a download to a file, which could stall for ever.
  const startTimer = (): ReturnType<typeof setTimeout> => setTimeout(() => task.cancel(), STALL_TIMEOUT_MS);
  let timer = startTimer();
  void task[progressEvent]((transferredBytes, totalBytes) => {
    clearTimeout(timer);
    timer = startTimer();
    // `totalBytes` is -1 for a response without a Content-Length.
    onProgress?.(totalBytes > 0 ? transferredBytes / totalBytes : 0);
  });
  try {
    return await task;
  } finally {
    clearTimeout(timer);
  }
}

function checkRequestId(responseHeaders: Headers): void {
  if (!responseHeaders.has(REQUEST_ID_HEADER)) {
    throw new Error(`the response has no ${REQUEST_ID_HEADER} header`);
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
  onProgress?: ProgressListener,
): Promise<TransferResult> {
  // The API never redirects a transfer, and `headers` must not reach another host.
  const task = BlobUtil.config({ path, followRedirect: false }).fetch('GET', url, headers);
  const responseInfo = (await waitForTransfer(task, 'progress', onProgress)).info();
  const { status } = responseInfo;
  if (status !== 200) {
    return { status, errorBody: await BlobUtil.fs.readFile(path, 'utf8') };
  }
  const responseHeaders = new Headers(responseInfo.headers);
  checkRequestId(responseHeaders);
  await checkFileSize(path, responseHeaders);
  return { status };
}

/** Native code reads the file, so its bytes never enter JavaScript. Status 201 comes from the API. */
export async function uploadFromPath(
  url: string,
  headers: Record<string, string>,
  path: string,
  onProgress: ProgressListener,
): Promise<TransferResult> {
  const task = BlobUtil.config({ followRedirect: false, timeout: STALL_TIMEOUT_MS }).fetch(
    'POST',
    url,
    { ...headers, 'Content-Type': 'application/octet-stream' },
    BlobUtil.wrap(path),
  );
  const response = await waitForTransfer(task, 'uploadProgress', onProgress);
  const { status, headers: responseHeaders } = response.info();
  if (status !== 201) {
    return { status, errorBody: await response.text() };
  }
  checkRequestId(new Headers(responseHeaders));
  return { status };
}
