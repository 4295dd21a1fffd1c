import type Svg from 'react-native-svg';

const RASTERIZE_TIMEOUT_MS = 10_000;

export function rasterizeSvg(svg: Pick<Svg, 'toDataURL'>): Promise<string> {
  return new Promise((resolve, reject) => {
    // The library never calls back if the native view is gone.
    const timer = setTimeout(
      () => reject(new Error(`toDataURL did not call back within ${RASTERIZE_TIMEOUT_MS} ms`)),
      RASTERIZE_TIMEOUT_MS,
    );
    svg.toDataURL((base64?: string) => {
      clearTimeout(timer);
      if (base64) {
        resolve(base64);
      } else {
        reject(new Error('toDataURL returned no image'));
      }
    });
  });
}
