import { test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

/** Photographs the QR code `locator` and returns a file that Chromium plays as its camera. */
export async function writeCameraFrame(locator) {
  const image = (await locator.screenshot()).toString('base64');
  const page = await locator.page().context().newPage();
  await page.setViewportSize({ width: 640, height: 480 });
  await page.setContent(
    `<img src="data:image/png;base64,${image}" style="display: block; height: 400px; margin: 40px auto 0">`,
  );
  const framePath = test.info().outputPath(`camera-${Date.now()}.mjpeg`);
  await writeFile(framePath, await page.screenshot({ type: 'jpeg', quality: 95 }));
  await page.close();
  return framePath;
}
