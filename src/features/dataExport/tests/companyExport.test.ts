import { formatFileSize } from '../domain/companyExport';

test.each([
  [1, '1 KB'],
  [840_000, '840 KB'],
  [999_999, '1 MB'],
  [12_400_000, '12 MB'],
  [999_600_000, '1.0 GB'],
  [1_440_000_000, '1.4 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
