import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 640;

/** Whether the window is small relative to the text size. */
export function useIsCompactWindow(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH || height / fontScale < MIN_REGULAR_HEIGHT;
}
