import { MAX_CACHE_BYTES, selectFilesToEvict } from '../eviction';

const FILES = ['oldest', 'middle', 'newest'].map((name, index) => ({
  name,
  sizeBytes: MAX_CACHE_BYTES / 2,
  modifiedAtMs: index,
}));

test('evicts nothing at the limit', () => {
  expect(selectFilesToEvict(FILES.slice(1), () => false)).toEqual([]);
});

test('evicts the oldest file over the limit', () => {
  expect(selectFilesToEvict(FILES, () => false)).toMatchObject([{ name: 'oldest' }]);
});

test('skips a protected file', () => {
  expect(selectFilesToEvict(FILES, file => file.name === 'oldest')).toMatchObject([{ name: 'middle' }]);
});
