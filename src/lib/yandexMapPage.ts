import type { Colors } from '../theme';
import type { MapViewProps } from '../types/map';

// English with kilometres. `en_US` shows miles.
const MAP_LANGUAGE = 'en_RU';

interface MapPageState extends Pick<MapViewProps, 'markers' | 'userPosition' | 'bounds'> {
  theme: 'light' | 'dark';
  colors: Colors;
}

const PAGE_STYLES = `
  html, body, #map { height: 100%; margin: 0; }
  .marker {
    display: grid; justify-items: center; gap: 2px; min-height: 44px; padding: 0; border: 0;
    transform: translate(-50%, -14px); background: none; color: var(--text);
    font: 700 12px/16px system-ui, sans-serif; white-space: nowrap;
  }
  .marker:active { opacity: 0.7; }
  .label {
    padding: 6px 10px; border-radius: 14px;
    background: var(--surface); box-shadow: 0 1px 4px var(--backdrop);
  }
  .highlighted .label { background: var(--primary); color: var(--onPrimary); }
  .name {
    max-width: 140px; overflow: hidden; text-overflow: ellipsis;
    text-shadow: 0 0 2px var(--surface), 0 0 2px var(--surface);
  }
  .user {
    width: 12px; height: 12px; border: 3px solid var(--onPrimary); border-radius: 50%;
    transform: translate(-50%, -50%); background: var(--primary);
    box-shadow: 0 1px 4px var(--backdrop);
  }`;

// A string, because Hermes does not keep the source text of compiled functions.
const PAGE_SCRIPT = `
  let map;
  let mapMarkers = [];
  let fittedBoundsJson;

  function sendMessage(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  }

  function sendError() {
    sendMessage({ type: 'error' });
  }

  async function startMap() {
    await ymaps3.ready;
    map = new ymaps3.YMap(document.getElementById('map'), {
      location: { center: [0, 0], zoom: 2 },
      margin: [24, 48, 40, 48],
    });
    map.addChild(new ymaps3.YMapDefaultSchemeLayer({}));
    map.addChild(new ymaps3.YMapDefaultFeaturesLayer({}));
    sendMessage({ type: 'ready' });
  }

  function createElement(tagName, className, textContent = '') {
    return Object.assign(document.createElement(tagName), { className, textContent });
  }

  function createSalonMarker({ id, lat, lng, name, label, isHighlighted }, zIndex) {
    const button = createElement('button', isHighlighted ? 'marker highlighted' : 'marker');
    button.append(createElement('span', 'label', label), createElement('span', 'name', name));
    const onClick = () => sendMessage({ type: 'markerPress', id });
    return new ymaps3.YMapMarker({ coordinates: [lng, lat], zIndex, onClick }, button);
  }

  function createUserMarker({ lat, lng }) {
    return new ymaps3.YMapMarker({ coordinates: [lng, lat] }, createElement('div', 'user'));
  }

  function fitBounds(bounds) {
    if (JSON.stringify(bounds) === fittedBoundsJson) return;
    fittedBoundsJson = JSON.stringify(bounds);
    map.setLocation({ bounds: [[bounds.west, bounds.north], [bounds.east, bounds.south]] });
  }

  function renderState({ markers, userPosition, bounds, theme, colors }) {
    for (const [name, value] of Object.entries(colors)) {
      document.body.style.setProperty('--' + name, value);
    }
    map.update({ theme });
    mapMarkers.forEach((marker) => map.removeChild(marker));
    mapMarkers = markers.map((marker, index) => createSalonMarker(marker, markers.length - index));
    if (userPosition) mapMarkers.push(createUserMarker(userPosition));
    mapMarkers.forEach((marker) => map.addChild(marker));
    if (bounds) fitBounds(bounds);
  }`;

/** Returns a page without salon data. It posts `ready`, `error` and `markerPress` messages. */
export function buildMapPage(apiKey: string): string {
  const query = `apikey=${encodeURIComponent(apiKey)}&amp;lang=${MAP_LANGUAGE}`;
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
        <style>${PAGE_STYLES}</style>
      </head>
      <body>
        <div id="map"></div>
        <script>${PAGE_SCRIPT}</script>
        <script async src="https://api-maps.yandex.ru/v3/?${query}"
          onload="startMap().catch(sendError)" onerror="sendError()"></script>
      </body>
    </html>`;
}

/** Returns the script that draws `state` in a page that has posted `ready`. */
export function buildRenderScript(state: MapPageState): string {
  const json = JSON.stringify(state).replace(
    /[<\u2028\u2029]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `try { renderState(${json}); } catch (error) { sendError(); } true;`;
}
