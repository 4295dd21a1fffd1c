export interface Size {
  width: number;
  height: number;
}

/** A scale about the centre of the viewport, followed by a translation. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

/** Keeps the content at `focalPoint`, which is relative to the viewport's top left corner, stationary. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: { x: number; y: number },
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return { scale, x: focalX + (transform.x - focalX) * ratio, y: focalY + (transform.y - focalY) * ratio };
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0 ? Math.min(Math.max(offset, -overflow / 2), overflow / 2) : 0;
}

/** Stops panning at the edges of `image`, and centres it on an axis where it fits in `viewport`. */
export function clampTransform({ scale, x, y }: ZoomTransform, image: Size, viewport: Size): ZoomTransform {
  'worklet';
  const imageScale = scale * Math.min(viewport.width / image.width, viewport.height / image.height);
  return {
    scale,
    x: clampOffset(x, image.width * imageScale - viewport.width),
    y: clampOffset(y, image.height * imageScale - viewport.height),
  };
}
