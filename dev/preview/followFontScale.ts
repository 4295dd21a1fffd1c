import { Dimensions } from 'react-native';

/**
 * The browser has no text size setting, and reports a `fontScale` of 1. The screenshot run sets
 * `data-font-scale` on the root element instead, and then dispatches a resize event.
 */
export function followFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
