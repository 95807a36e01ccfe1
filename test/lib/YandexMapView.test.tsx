import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { appConfig } from '../../src/config/appConfig';
import { YandexMapView } from '../../src/lib/YandexMapView';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View testID="webView" {...props} />;
    },
  };
});

const MARKER = { id: 'branch-1', name: '</script>Lune', label: 'No queue', lat: 48.86, lng: 2.36 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

async function renderMap({ apiKey = 'key-1' } = {}) {
  Object.assign(appConfig, {
    yandexMapsApiKey: apiKey,
    yandexMapsBaseUrl: 'https://maps.example.com',
  });
  const callbacks = { onMarkerPress: jest.fn(), onUnavailable: jest.fn() };
  await render(
    <YandexMapView markers={[MARKER]} userPosition={null} bounds={null} {...callbacks} />,
  );
  return callbacks;
}

const getWebView = () => screen.getByTestId('webView');

function postPageMessage(data) {
  return fireEvent(getWebView(), 'message', { nativeEvent: { data } });
}

it('keeps salon names out of the HTML and injects them, escaped, once the page is ready', async () => {
  await renderMap();
  expect(getWebView().props.source.html).not.toContain('Lune');
  expect(mockInjectJavaScript).not.toHaveBeenCalled();

  await postPageMessage('{"type":"ready"}');

  expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining('\\u003c/script>Lune'));
});

it('reports a press only for a known marker and ignores malformed messages', async () => {
  const { onMarkerPress } = await renderMap();

  await postPageMessage('not JSON');
  await postPageMessage('{"type":"markerPress","id":"unknown"}');
  await postPageMessage('{"type":"markerPress","id":"branch-1"}');

  expect(onMarkerPress.mock.calls).toEqual([['branch-1']]);
});

it('is unavailable without an API key', async () => {
  const { onUnavailable } = await renderMap({ apiKey: '' });

  await act(() => jest.advanceTimersByTime(0));

  expect(onUnavailable).toHaveBeenCalled();
  expect(screen.queryByTestId('webView')).toBeNull();
});

it('is unavailable after 10 seconds without a ready message', async () => {
  const { onUnavailable } = await renderMap();

  await act(() => jest.advanceTimersByTime(10_000));

  expect(onUnavailable).toHaveBeenCalled();
});

it('does not time out once the page is ready', async () => {
  const { onUnavailable } = await renderMap();
  await postPageMessage('{"type":"ready"}');

  await act(() => jest.advanceTimersByTime(10_000));

  expect(onUnavailable).not.toHaveBeenCalled();
});

it.each([
  ['message', { nativeEvent: { data: '{"type":"error"}' } }],
  ['error', {}],
  ['renderProcessGone', {}],
  ['contentProcessDidTerminate', {}],
])('is unavailable after a failure reported by the %s event', async (eventName, event) => {
  const { onUnavailable } = await renderMap();

  await fireEvent(getWebView(), eventName, event);

  expect(onUnavailable).toHaveBeenCalled();
});

it.each([
  { url: 'about:blank', isLoaded: true, openedUrlCount: 0 },
  { url: 'https://maps.example.com/', isLoaded: true, openedUrlCount: 0 },
  { url: 'https://maps.example.com.example.org/', isLoaded: false, openedUrlCount: 1 },
  { url: 'intent://scan', isLoaded: false, openedUrlCount: 0 },
])('loads only its own origin: $url', async ({ url, isLoaded, openedUrlCount }) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderMap();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isLoaded);
  expect(openUrl).toHaveBeenCalledTimes(openedUrlCount);
});
