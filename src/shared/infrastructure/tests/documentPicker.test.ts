import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from '../documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('react-native-blob-util', () => ({ fs: { stat: async () => ({ size: 120 }) } }));

const DOCUMENT = { uri: 'content://downloads/1', name: 'leads.csv', size: 120, type: null };

test('uploads the local copy, with a type even if the provider gives none', async () => {
  (pick as jest.Mock).mockResolvedValue([DOCUMENT]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([{ status: 'success', localUri: 'file:///cache/document' }]);

  expect(await documentPicker.pickDocument()).toEqual({
    name: 'leads.csv',
    sizeBytes: 120,
    uploadPart: { uri: 'file:///cache/document', name: 'document', type: 'application/octet-stream' },
  });
});

test('resolves to null when the user cancels', async () => {
  (pick as jest.Mock).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects when the file cannot be copied', async () => {
  (pick as jest.Mock).mockResolvedValue([DOCUMENT]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([{ status: 'error', copyError: 'disk is full' }]);

  await expect(documentPicker.pickDocument()).rejects.toThrow('disk is full');
});

test('refuses an oversized file without copying it', async () => {
  (pick as jest.Mock).mockResolvedValue([DOCUMENT]);
  (keepLocalCopy as jest.Mock).mockRejectedValue(new Error('the file was copied'));

  expect(await documentPicker.pickPdfOrImage(119)).toEqual({ status: 'tooLarge' });
});

test('measures the copy of a file whose provider reports no size', async () => {
  (pick as jest.Mock).mockResolvedValue([{ ...DOCUMENT, size: null }]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([{ status: 'success', localUri: 'file:///cache/document' }]);

  expect(await documentPicker.pickPdfOrImage(119)).toEqual({ status: 'tooLarge' });
});
