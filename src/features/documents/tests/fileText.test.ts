import { formatSharedFileName, guessContentType } from '../domain/fileText';

test('a title cannot add a path segment to a shared file', () => {
  expect(formatSharedFileName('../../平面 plan/1', 'rev 2', 'application/pdf')).toBe('平面 plan 1 rev 2.pdf');
});

test.each([
  ['scan', 'application/pdf', 'application/pdf'],
  ['PLAN.JPEG', 'application/octet-stream', 'image/jpeg'],
  ['plan.heic', 'image/heic', null],
])('%s with MIME type %s has content type %s', (name, mimeType, expected) => {
  expect(guessContentType(name, mimeType)).toBe(expected);
});
