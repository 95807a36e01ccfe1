import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { pressButton } from './support/actions';
import { createSalon } from './support/api';
import { getApiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { A4_VIEWPORT, printPoster } from './support/salons';

/** Reads the QR code `locator` as a phone's own camera app would. */
async function decodeQrCode(locator) {
  // Without `wasmBinary`, the decoder would be downloaded from a CDN.
  const wasmBinary = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const png = await locator.screenshot({ path: test.info().outputPath('qr-code.png') });
  const [barcode] = await readBarcodes(png);
  return barcode?.text;
}

test('the printed poster opens the salon’s web page without the app', async ({ openApp, page }) => {
  const salon = await createSalon();
  const ownerPage = await openApp(salon.owner);
  await pressButton(ownerPage, 'Queue code');
  const poster = await printPoster(ownerPage);
  await poster.setViewportSize(A4_VIEWPORT);

  const url = await decodeQrCode(poster.getByRole('img'));

  expect(url).toBe(`${getApiUrl()}/q/${salon.branch.queueCode}`);
  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'Atelier Lune' })).toBeVisible();
});
