import type { AppPage } from './AppPage';

const POINT_COUNT = 48;
const LOOP_COUNT = 4;

/** A row of shrinking loops, in fractions of the pad's width and height. */
const SIGNATURE_POINTS = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
  const progress = index / POINT_COUNT;
  const angle = 2 * Math.PI * LOOP_COUNT * progress;
  return {
    x: 0.18 + 0.62 * progress + 0.06 * Math.sin(angle),
    y: 0.74 - (0.29 - 0.18 * progress) * (1 - Math.cos(angle)),
  };
});

export async function drawSignature(app: AppPage): Promise<void> {
  const pad = app.getByRole('img', 'Signature pad');
  await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const box = await pad.boundingBox();
  if (!box) {
    throw new Error('the signature pad is not visible');
  }
  const { mouse } = app.page;
  for (const [index, { x, y }] of SIGNATURE_POINTS.entries()) {
    await mouse.move(box.x + x * box.width, box.y + y * box.height);
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}
