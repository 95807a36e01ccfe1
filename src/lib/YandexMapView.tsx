import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking, useColorScheme } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { z } from 'zod';

import { buildMapPage, buildRenderScript } from './yandexMapPage';
import { appConfig } from '../config/appConfig';
import { useColors } from '../theme';
import type { MapViewProps } from '../types/map';
import { ignoreError } from '../utils/promises';

const READY_TIMEOUT_MS = 10_000;

const pageMessageSchema = z.object({
  type: z.enum(['ready', 'error', 'markerPress']),
  id: z.string().optional(),
});

export function YandexMapView({ onMarkerPress, onUnavailable, ...state }: MapViewProps) {
  const { yandexMapsApiKey: apiKey, yandexMapsBaseUrl: baseUrl } = appConfig;
  const colors = useColors();
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const webView = useRef<WebView>(null);
  const [isReady, setIsReady] = useState(false);
  const reportUnavailable = useEffectEvent(onUnavailable);
  const renderScript = buildRenderScript({ ...state, theme, colors });

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => reportUnavailable(), apiKey ? READY_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [apiKey, isReady]);

  useEffect(() => {
    if (isReady) webView.current?.injectJavaScript(renderScript);
  }, [isReady, renderScript]);

  function handleMessage({ nativeEvent }: WebViewMessageEvent) {
    const message = parsePageMessage(nativeEvent.data);
    if (message?.type === 'ready') setIsReady(true);
    if (message?.type === 'error') onUnavailable();
    if (message?.type === 'markerPress') {
      const marker = state.markers.find(({ id }) => id === message.id);
      if (marker) onMarkerPress(marker.id);
    }
  }

  if (!apiKey) return null;
  return (
    <WebView
      ref={webView}
      source={{ html: buildMapPage(apiKey), baseUrl: baseUrl || undefined }}
      // The library would hand a URL outside this list to the operating system unchecked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      onMessage={handleMessage}
      onError={onUnavailable}
      onRenderProcessGone={onUnavailable}
      onContentProcessDidTerminate={onUnavailable}
      nestedScrollEnabled
      scrollEnabled={false}
      style={{ backgroundColor: colors.transparent }}
    />
  );
}

function parsePageMessage(json: string): z.infer<typeof pageMessageSchema> | null {
  try {
    return pageMessageSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Keeps the WebView on its own page. Links, such as Yandex's terms, open in the browser. */
function handleNavigation({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
  // Only iOS reports `isTopFrame`.
  if (url === 'about:blank' || isTopFrame === false) return true;
  const origin = getHttpsOrigin(url);
  if (!origin) return false;
  if (origin === getHttpsOrigin(appConfig.yandexMapsBaseUrl)) return true;
  Linking.openURL(url).catch(ignoreError);
  return false;
}

function getHttpsOrigin(url: string): string | undefined {
  return /^https:\/\/[^/?#]+/.exec(url.toLowerCase())?.[0];
}
