const MAX_TAP_DISTANCE = 10;

/** On a phone, a drag cancels the press under it. A browser still sends a click when a mouse drag ends. */
export function ignoreClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  let isDrag = false;
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  window.addEventListener(
    'pointerup',
    ({ x, y }) => (isDrag = Math.hypot(x - start.x, y - start.y) > MAX_TAP_DISTANCE),
    true,
  );
  window.addEventListener(
    'click',
    event => {
      // A click from the keyboard or a script has a `detail` of 0.
      if (isDrag && event.detail > 0) {
        event.stopPropagation();
      }
    },
    true,
  );
}
