import { buildPathData, isSignature, toPadPoint } from '../strokes';

function buildStroke(...coordinates: [number, number][]) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

describe('isSignature', () => {
  test('rejects an empty pad', () => {
    expect(isSignature([])).toBe(false);
  });

  test('rejects taps that are far apart', () => {
    expect(isSignature([buildStroke([10, 10]), buildStroke([300, 140])])).toBe(false);
  });

  test('rejects the jitter of a resting finger', () => {
    const jitter = Array.from({ length: 200 }, (_, index) => ({ x: 50 + (index % 2) * 3, y: 50 }));

    expect(isSignature([jitter])).toBe(false);
  });

  test('rejects a short dash', () => {
    expect(isSignature([buildStroke([10, 10], [40, 10])])).toBe(false);
  });

  test('accepts initials made of short strokes', () => {
    expect(isSignature([buildStroke([10, 10], [40, 50]), buildStroke([40, 10], [10, 50])])).toBe(true);
  });
});

describe('buildPathData', () => {
  test('curves through the midpoints and ends on the last point', () => {
    expect(buildPathData(buildStroke([0, 0], [10, 20], [30, 0]))).toBe(
      'M0.0 0.0 L5.0 10.0 Q10.0 20.0 20.0 10.0 Q30.0 0.0 30.0 0.0',
    );
  });

  test('gives a tap a zero-length line, which a round cap draws as a dot', () => {
    expect(buildPathData(buildStroke([5, 7]))).toBe('M5.0 7.0 L5.0 7.0');
  });
});

describe('toPadPoint', () => {
  test('scales a position on a narrow pad', () => {
    expect(toPadPoint({ x: 140, y: 60 }, 280)).toEqual({ x: 175, y: 75 });
  });

  test('clamps a position outside the pad', () => {
    expect(toPadPoint({ x: -20, y: 400 }, 350)).toEqual({ x: 0, y: 150 });
  });
});
