import BlobUtil from 'react-native-blob-util';
import { shareFile } from '../shareFile';
import type { FakeFileSystem } from './FakeFileSystem';

const mockOpenShareSheet = jest.fn();

jest.mock('react-native-blob-util', () => ({
  fs: new (jest.requireActual('./FakeFileSystem').FakeFileSystem)(),
}));
// Only the native module is replaced, so the library still decides whether a dismissal is an error.
jest.mock('react-native-share', () => {
  jest.requireActual('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    open: (options: unknown) => mockOpenShareSheet(options),
  };
  return jest.requireActual('react-native-share');
});

const FILE = { uri: 'file:///documents/plan.pdf', fileName: 'Floor plan.pdf', mimeType: 'application/pdf' };

const fileSystem = BlobUtil.fs as unknown as FakeFileSystem;

beforeEach(() => {
  fileSystem.resetState('ios');
  fileSystem.contentsByPath.set('/documents/plan.pdf', '%PDF-');
  mockOpenShareSheet.mockResolvedValue({ success: true });
});

test('shares a copy in the cache directory, named fileName', async () => {
  await shareFile(FILE);

  expect(JSON.stringify(mockOpenShareSheet.mock.lastCall)).toContain('file:///cache/shared/Floor%20plan.pdf');
  expect(fileSystem.contentsByPath.get('/cache/shared/Floor plan.pdf')).toBe('%PDF-');
});

test('deletes the copy of the previous call', async () => {
  await shareFile(FILE);

  await shareFile({ ...FILE, fileName: 'Other.pdf' });

  expect(fileSystem.contentsByPath.has('/cache/shared/Floor plan.pdf')).toBe(false);
});

test('resolves when the sheet is dismissed', async () => {
  mockOpenShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  mockOpenShareSheet.mockRejectedValue(new Error('not_available'));

  await expect(shareFile(FILE)).rejects.toThrow('not_available');
});
