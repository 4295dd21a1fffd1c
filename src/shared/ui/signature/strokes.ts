/** The pad's coordinate space. A drawing keeps its shape when the pad is resized. */
export const PAD_WIDTH = 350;
export const PAD_HEIGHT = 150;

const MIN_SIGNATURE_LENGTH = 60;
// A resting finger jitters, which adds length without leaving this extent.
const MAX_DOT_EXTENT = 10;

export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data. Each point controls a curve between two midpoints, which leaves no corners. */
export function buildPathData(stroke: Stroke): string {
  const commands = stroke.map((point, index) => {
    const nextPoint = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    return index === 0
      ? `M${formatPoint(point)} L${formatPoint(midpoint)}`
      : `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return commands.join(' ');
}

/** Converts a position on a pad that is `layoutWidth` points wide. A finger outside it follows its edge. */
export function toPadPoint({ x, y }: Point, layoutWidth: number): Point {
  const scale = PAD_WIDTH / layoutWidth;
  return {
    x: Math.min(Math.max(x * scale, 0), PAD_WIDTH),
    y: Math.min(Math.max(y * scale, 0), PAD_HEIGHT),
  };
}

function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function measureLength(stroke: Stroke): number {
  return stroke.reduce((sum, point, index) => sum + measureDistance(stroke[index - 1] ?? point, point), 0);
}

function isDot(stroke: Stroke): boolean {
  return stroke.every(point => measureDistance(stroke[0] ?? point, point) <= MAX_DOT_EXTENT);
}

/** Dots are drawn, but do not count towards a signature. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  const lines = strokes.filter(stroke => !isDot(stroke));
  return lines.reduce((sum, stroke) => sum + measureLength(stroke), 0) >= MIN_SIGNATURE_LENGTH;
}
