import BlobUtil from 'react-native-blob-util';
import { fileStore } from '../fileStore';
import type { FakeFileSystem } from './FakeFileSystem';

jest.mock('react-native-blob-util', () => ({
  fs: new (jest.requireActual('./FakeFileSystem').FakeFileSystem)(),
  config: jest.fn(),
  wrap: (path: string) => `wrapped:${path}`,
}));

const API_HEADERS = { 'x-ridgecap-request-id': '1' };
const QUOTE_NAME = 'm1/cache/quote.pdf';
const QUOTE_PATH = '/documents/members/m1/cache/quote.pdf';

const fileSystem = BlobUtil.fs as unknown as FakeFileSystem;

function getStoredFiles() {
  return Object.fromEntries(fileSystem.contentsByPath);
}

function writeText(name: string, text: string) {
  return fileStore.writeBase64(name, btoa(text));
}

let reportProgress: (transferredBytes: number, totalBytes: number) => void;

function addProgressEvents(task: Promise<unknown>) {
  const setListener = (listener: typeof reportProgress) => {
    reportProgress = listener;
  };
  return Object.assign(task, { progress: setListener, uploadProgress: setListener });
}

/** Like the library, writes `body` to the configured path before the task settles. */
function mockTransfer(body: string, createTask: () => Promise<unknown>) {
  const fetch = jest.fn(() => addProgressEvents(createTask()));
  (BlobUtil.config as jest.Mock).mockImplementation(({ path }) => {
    fileSystem.contentsByPath.set(path, body);
    return { fetch };
  });
  return fetch;
}

function mockResponse(status: number, body: string, headers: Record<string, string> = API_HEADERS) {
  return mockTransfer(body, async () => ({ info: () => ({ status, headers }) }));
}

function createStalledTask() {
  let cancel;
  const task = new Promise((_resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
  });
  return Object.assign(task, { cancel });
}

function downloadQuote() {
  return fileStore.downloadFile(
    'https://api.example.com/quotes/1/pdf',
    { Authorization: 'Bearer token' },
    QUOTE_NAME,
  );
}

afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => fileSystem.resetState(platform));

  describe('getUri', () => {
    test('returns null for a missing file', async () => {
      expect(await fileStore.getUri(QUOTE_NAME)).toBeNull();
    });

    test('returns a percent-encoded file URI', async () => {
      await writeText('m1/Quote #1.pdf', 'pdf');

      expect(await fileStore.getUri('m1/Quote #1.pdf')).toBe('file:///documents/members/m1/Quote%20%231.pdf');
    });
  });

  describe('copyFromUri', () => {
    test('copies a percent-encoded file URI into a new directory', async () => {
      fileSystem.contentsByPath.set('/tmp/site photo.jpg', 'photo');

      await fileStore.copyFromUri('file:///tmp/site%20photo.jpg', 'm1/outbox/a.jpg');

      expect(fileSystem.contentsByPath.get('/documents/members/m1/outbox/a.jpg')).toBe('photo');
    });

    test('copies concurrently into one new directory', async () => {
      fileSystem.contentsByPath.set('/tmp/photo.jpg', 'photo');

      await Promise.all([
        fileStore.copyFromUri('file:///tmp/photo.jpg', 'm1/outbox/a.jpg'),
        fileStore.copyFromUri('file:///tmp/photo.jpg', 'm1/outbox/b.jpg'),
      ]);

      expect(await fileStore.listFiles('m1/outbox')).toHaveLength(2);
    });

    test('leaves no partial file when the disk is full', async () => {
      jest.spyOn(fileSystem, 'cp').mockImplementationOnce(async (_sourcePath, targetPath) => {
        fileSystem.contentsByPath.set(targetPath, 'pho');
        throw new Error('ENOSPC');
      });

      await expect(fileStore.copyFromUri('file:///tmp/photo.jpg', 'm1/outbox/a.jpg')).rejects.toThrow(
        'ENOSPC',
      );
      expect(getStoredFiles()).toEqual({});
    });
  });

  test('writeBase64 replaces an existing file', async () => {
    await writeText(QUOTE_NAME, 'old');

    await fileStore.writeBase64(QUOTE_NAME, 'bmV3');

    expect(getStoredFiles()).toEqual({ [QUOTE_PATH]: 'new' });
  });

  test('createUploadPart returns the fields that FormData requires', async () => {
    expect(await fileStore.createUploadPart('m1/outbox/a.jpg')).toEqual({
      uri: 'file:///documents/members/m1/outbox/a.jpg',
      name: 'a.jpg',
      type: 'application/octet-stream',
    });
  });

  describe('moveFile', () => {
    test('moves a file into a new directory', async () => {
      await writeText('m1/outbox/quote.pdf', 'pdf');

      await fileStore.moveFile('m1/outbox/quote.pdf', QUOTE_NAME);

      expect(getStoredFiles()).toEqual({ [QUOTE_PATH]: 'pdf' });
    });

    test('keeps the target when the source is missing', async () => {
      await writeText(QUOTE_NAME, 'pdf');

      await expect(fileStore.moveFile('m1/outbox/quote.pdf', QUOTE_NAME)).rejects.toThrow('does not exist');
      expect(getStoredFiles()).toEqual({ [QUOTE_PATH]: 'pdf' });
    });
  });

  describe('listFiles', () => {
    test('returns relative names with numeric sizes and times', async () => {
      await writeText(QUOTE_NAME, 'pdf');

      expect(await fileStore.listFiles('m1/cache')).toEqual([
        { name: 'm1/cache/quote.pdf', sizeBytes: 3, modifiedAtMs: 1_800_000_000_000 },
      ]);
    });

    test('omits subdirectories', async () => {
      await writeText(QUOTE_NAME, 'pdf');

      expect(await fileStore.listFiles('m1')).toEqual([]);
    });

    test('returns an empty list for a missing directory', async () => {
      expect(await fileStore.listFiles('m1/cache')).toEqual([]);
    });
  });

  describe('deletePath', () => {
    test('deletes only the named directory and its contents', async () => {
      await writeText(QUOTE_NAME, 'pdf');
      await writeText('m2/cache/quote.pdf', 'pdf');

      await fileStore.deletePath('m2');

      expect(getStoredFiles()).toEqual({ [QUOTE_PATH]: 'pdf' });
    });

    test('accepts a missing name', async () => {
      await expect(fileStore.deletePath('m1')).resolves.toBeUndefined();
    });
  });

  describe('downloadFile', () => {
    test('sends the request headers', async () => {
      const fetch = mockResponse(200, 'pdf');

      await downloadQuote();

      expect(fetch).toHaveBeenCalledWith('GET', 'https://api.example.com/quotes/1/pdf', {
        Authorization: 'Bearer token',
      });
    });

    test('does not follow redirects', async () => {
      mockResponse(302, '');

      await downloadQuote();

      expect(BlobUtil.config).toHaveBeenLastCalledWith(expect.objectContaining({ followRedirect: false }));
    });

    test('stores the body of a 200', async () => {
      mockResponse(200, 'pdf', { ...API_HEADERS, 'content-length': '3' });

      await downloadQuote();

      expect(getStoredFiles()).toEqual({ [QUOTE_PATH]: 'pdf' });
    });

    test('matches the request id header in any case', async () => {
      mockResponse(200, 'pdf', { 'X-Ridgecap-Request-Id': '1' });

      expect(await downloadQuote()).toEqual({ status: 200 });
    });

    test('returns the body of an error response instead of storing it', async () => {
      mockResponse(401, '{"code":"invalid_token"}');

      expect(await downloadQuote()).toEqual({ status: 401, errorBody: '{"code":"invalid_token"}' });
      expect(getStoredFiles()).toEqual({});
    });

    test('discards a 200 from a captive portal', async () => {
      mockResponse(200, '<html>', { 'Content-Type': 'text/html' });

      await expect(downloadQuote()).rejects.toThrow('no x-ridgecap-request-id header');
      expect(getStoredFiles()).toEqual({});
    });

    test('discards a file that is shorter than Content-Length', async () => {
      mockResponse(200, 'pd', { ...API_HEADERS, 'Content-Length': '3' });

      await expect(downloadQuote()).rejects.toThrow('size=2, expected 3');
      expect(getStoredFiles()).toEqual({});
    });

    test('ignores the Content-Length of a compressed response', async () => {
      mockResponse(200, 'pdf', { ...API_HEADERS, 'Content-Length': '2', 'Content-Encoding': 'gzip' });

      expect(await downloadQuote()).toEqual({ status: 200 });
    });

    test('keeps the existing file when the transfer is interrupted', async () => {
      await writeText(QUOTE_NAME, 'old');
      mockTransfer('ne', () => Promise.reject(new Error('Download interrupted.')));

      await expect(downloadQuote()).rejects.toThrow('Download interrupted.');
      expect(getStoredFiles()).toEqual({ [QUOTE_PATH]: 'old' });
    });

    test('cancels a stalled transfer after two minutes', async () => {
      jest.useFakeTimers();
      mockTransfer('pd', createStalledTask);

      const errorMessage = downloadQuote().catch(error => error.message);
      await jest.advanceTimersByTimeAsync(120_000);

      expect(await errorMessage).toBe('canceled');
    });

    test('lets a slow transfer run while it makes progress', async () => {
      jest.useFakeTimers();
      mockTransfer('pd', createStalledTask);
      const onFailure = jest.fn();

      downloadQuote().catch(onFailure);
      await jest.advanceTimersByTimeAsync(100_000);
      reportProgress(1, 2);
      await jest.advanceTimersByTimeAsync(100_000);

      expect(onFailure).not.toHaveBeenCalled();
    });

    test('leaves one file after concurrent downloads of one name', async () => {
      mockResponse(200, 'pdf');

      await Promise.all([downloadQuote(), downloadQuote(), downloadQuote()]);

      expect(getStoredFiles()).toEqual({ [QUOTE_PATH]: 'pdf' });
    });

    test('never reports a file as missing while a download replaces it', async () => {
      await writeText(QUOTE_NAME, 'old');
      mockResponse(200, 'new');
      let uriDuringReplacement;
      jest.spyOn(fileSystem, 'mv').mockImplementationOnce((sourcePath, targetPath) => {
        uriDuringReplacement = fileStore.getUri(QUOTE_NAME);
        return fileSystem.mv(sourcePath, targetPath);
      });

      await downloadQuote();

      expect(await uriDuringReplacement).toBe('file:///documents/members/m1/cache/quote.pdf');
    });
  });
});

describe('uploadFile', () => {
  const uploadQuote = () => fileStore.uploadFile('https://api.example.com/files', {}, QUOTE_NAME, () => {});

  test('hands native code the path instead of the content', async () => {
    const fetch = mockResponse(201, '');

    await uploadQuote();

    expect(fetch).toHaveBeenCalledWith('POST', expect.anything(), expect.anything(), `wrapped:${QUOTE_PATH}`);
  });

  test("rejects a captive portal's success", async () => {
    mockResponse(201, '', {});

    await expect(uploadQuote()).rejects.toThrow('x-ridgecap-request-id');
  });
});
