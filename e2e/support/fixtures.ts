import { test as base, expect } from '@playwright/test';

import { APP_URL, BUNDLE_PATH, getApiUrl, LAUNCH_OPTIONS } from './environment';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const ZXING_WASM_PATH = 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm';

export const test = base.extend({
  /**
   * Opens the app in a browser context of its own, signed in when `account` is given.
   *
   * Options: `geolocation` and `cameraFramePath` (from `writeCameraFrame`). Without one, the
   * corresponding permission is denied.
   */
  openApp: async ({ browser, playwright }, provideFixture) => {
    const resources = [];
    const pageErrors = [];

    async function launchBrowserWithCamera(cameraFramePath) {
      const args = [
        ...LAUNCH_OPTIONS.args,
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraFramePath}`,
      ];
      resources.unshift(await playwright.chromium.launch({ ...LAUNCH_OPTIONS, args }));
      return resources[0];
    }

    await provideFixture(async (account, { geolocation, cameraFramePath } = {}) => {
      const host = cameraFramePath ? await launchBrowserWithCamera(cameraFramePath) : browser;
      const context = await host.newContext({
        viewport: PHONE_VIEWPORT,
        locale: 'en-GB',
        timezoneId: 'Europe/Paris',
        reducedMotion: 'reduce',
        geolocation,
        permissions: [geolocation && 'geolocation', cameraFramePath && 'camera'].filter(Boolean),
      });
      resources.unshift(context);
      await blockExternalRequests(context);
      await context.route(/\/index\.ts\.bundle\?/, (route) => route.fulfill({ path: BUNDLE_PATH }));
      await seedTabStorage(context, account);
      await context.addInitScript(preserveMediaQueryEvents);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(APP_URL);
      return page;
    });

    for (const resource of resources) await resource.close();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

async function blockExternalRequests(context) {
  await context.route(/^https?:\/\/(?!(localhost|127\.0\.0\.1):)/, (route) =>
    // expo-camera loads its browser QR decoder from a CDN.
    route.request().url().endsWith('/zxing_reader.wasm')
      ? route.fulfill({ path: ZXING_WASM_PATH })
      : route.abort(),
  );
}

/**
 * Runs in the page. Chromium drops a `MediaQueryList`'s change event if `matches` is read first,
 * which any render does, and the app then keeps its previous color scheme.
 */
function preserveMediaQueryEvents() {
  const { matchMedia } = window;
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

async function seedTabStorage(context, account) {
  const values = { 'plait.dev.apiUrl': getApiUrl(), 'plait.installed': 'true' };
  if (account) {
    const { accessToken, refreshToken, id: userId } = account;
    values['plait.credentials'] = JSON.stringify({ accessToken, refreshToken, userId });
  }
  await context.addInitScript((initialValues) => {
    // A reload keeps the storage, as an app restart does.
    if (location.protocol === 'http:' && sessionStorage.length === 0)
      Object.assign(sessionStorage, initialValues);
  }, values);
}
