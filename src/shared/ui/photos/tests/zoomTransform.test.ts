import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from '../zoomTransform';

const VIEWPORT = { width: 400, height: 800 };
const IMAGE = { width: 2000, height: 1500 };

test('scaling keeps the focal point stationary', () => {
  const transform = scaleTransform({ scale: 2, x: 100, y: 0 }, 2, { x: 100, y: 500 }, VIEWPORT);

  expect(transform).toEqual({ scale: 4, x: 300, y: -100 });
});

test.each([
  [0.5, 1],
  [9, 5],
])('a factor of %d is limited to a scale of %d', (factor, expectedScale) => {
  expect(scaleTransform(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

test("panning stops at the image's edges", () => {
  expect(clampTransform({ scale: 4, x: 900, y: -900 }, IMAGE, VIEWPORT)).toEqual({
    scale: 4,
    x: 600,
    y: -200,
  });
});

test('an image that is shorter than the viewport stays centred vertically', () => {
  expect(clampTransform({ scale: 2, x: 0, y: 50 }, IMAGE, VIEWPORT).y).toBe(0);
});
