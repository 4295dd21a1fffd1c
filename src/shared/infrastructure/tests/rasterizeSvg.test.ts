import { rasterizeSvg } from '../rasterizeSvg';

afterEach(() => jest.useRealTimers());

test('resolves to the base64 image', async () => {
  const svg = { toDataURL: jest.fn(callback => callback('iVBORw0KGgo=')) };

  expect(await rasterizeSvg(svg)).toBe('iVBORw0KGgo=');
});

test('rejects when iOS calls back with no image', async () => {
  const svg = { toDataURL: jest.fn(callback => callback()) };

  await expect(rasterizeSvg(svg)).rejects.toThrow('toDataURL returned no image');
});

test('rejects when the library never calls back', async () => {
  jest.useFakeTimers();

  const result = rasterizeSvg({ toDataURL: jest.fn() });
  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toThrow('did not call back within 10000 ms');
});
