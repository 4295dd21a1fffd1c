import type { Page } from '@playwright/test';

/** Resolves to a JPEG of a timber frame on a slab. */
export async function drawSitePhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = '#B9D8F2';
    context.fillRect(0, 0, 1200, 620);
    context.fillStyle = '#A58B6A';
    context.fillRect(0, 620, 1200, 280);
    context.fillStyle = '#C9CBCC';
    context.fillRect(140, 650, 920, 60);
    const studs = Array.from({ length: 11 }, (_, index) => `M${200 + 80 * index} 380V650`).join('');
    const plates = 'M193 643H1007M200 515H1000';
    const truss = 'M150 380L600 170L1050 380ZM600 170V380L375 275M600 380L825 275';
    context.strokeStyle = '#D9A45B';
    context.lineWidth = 14;
    context.stroke(new Path2D(studs + plates + truss));
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}
