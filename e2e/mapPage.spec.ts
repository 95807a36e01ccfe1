/** Runs the phone's map page in Chromium, with a fake in place of the Yandex script. */
import { expect, test } from './support/fixtures';
import { buildMapPage, buildRenderScript } from '../src/lib/yandexMapPage';
import { lightColors } from '../src/theme/colors';

const MARKER = { id: 'branch-1', name: 'Lune', label: 'No queue', lat: 48.86, lng: 2.36 };
const BOUNDS = { south: 48.8, north: 48.9, west: 2.3, east: 2.4 };

/** Runs in the page. */
function installFakeYandexMaps() {
  window.fittedLocations = [];
  window.ymaps3 = {
    ready: Promise.resolve(),
    YMapDefaultSchemeLayer: function () {},
    YMapDefaultFeaturesLayer: function () {},
    YMapMarker: function ({ coordinates, onClick }, element) {
      element.dataset.coordinates = coordinates;
      element.onclick = onClick;
      this.element = element;
    },
    YMap: function (container) {
      this.addChild = ({ element }) => element && container.append(element);
      this.removeChild = ({ element }) => element.remove();
      this.update = ({ theme }) => (container.dataset.theme = theme);
      this.setLocation = (location) => window.fittedLocations.push(location);
    },
  };
}

/** A null `yandexScript` fails the script request. No request leaves the browser. */
async function openMapPage(page, yandexScript = `(${installFakeYandexMaps})()`) {
  await page.route('**/*', (route) =>
    yandexScript &&
    route.request().url() === 'https://api-maps.yandex.ru/v3/?apikey=key-1&lang=en_RU'
      ? route.fulfill({ contentType: 'text/javascript', body: yandexScript })
      : route.abort(),
  );
  await page.evaluate(() => {
    window.messages = [];
    window.ReactNativeWebView = { postMessage: (json) => window.messages.push(JSON.parse(json)) };
  });
  await page.setContent(buildMapPage('key-1'));
  await page.waitForFunction(() => window.messages.length > 0);
}

function renderState(page, state = {}) {
  const defaults = { markers: [MARKER], userPosition: null, bounds: BOUNDS, theme: 'light' };
  return page.evaluate(buildRenderScript({ ...defaults, colors: lightColors, ...state }));
}

function getMessages(page) {
  return page.evaluate(() => window.messages);
}

test('the map page shows salon names as typed', async ({ page }) => {
  const names = ['</script>"${1+1} 💇', '<b>`Anna`</b> \\ \u2028'];
  await openMapPage(page);

  await renderState(page, { markers: names.map((name) => ({ ...MARKER, name })) });

  expect(await page.locator('.name').allTextContents()).toEqual(names);
});

test('a map marker is at [longitude, latitude] and posts its id', async ({ page }) => {
  await openMapPage(page);
  await renderState(page);

  await page.locator('[data-coordinates="2.36,48.86"]').click();

  expect(await getMessages(page)).toEqual([
    { type: 'ready' },
    { type: 'markerPress', id: 'branch-1' },
  ]);
});

test('a queue update replaces the markers and keeps the viewport', async ({ page }) => {
  await openMapPage(page);
  await renderState(page);

  await renderState(page, { markers: [{ ...MARKER, label: '2 waiting' }] });

  await expect(page.locator('.label')).toHaveText(['2 waiting']);
  expect(await page.evaluate(() => window.fittedLocations)).toHaveLength(1);
});

for (const [failure, yandexScript] of [
  ['fails to load', null],
  ['fails to start', 'window.ymaps3 = { ready: Promise.reject(new Error()) }'],
]) {
  test(`the map page posts an error when the Yandex script ${failure}`, async ({ page }) => {
    await openMapPage(page, yandexScript);

    expect(await getMessages(page)).toEqual([{ type: 'error' }]);
  });
}
