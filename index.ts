import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Linking } from 'react-native';

import { App } from './src/App';
import { appConfig } from './src/config/appConfig';
import { audioPlayer } from './src/lib/audioPlayer';
import { camera } from './src/lib/camera';
import { createCrashReporter } from './src/lib/crashReporter';
import { documentPicker } from './src/lib/documentPicker';
import { fileSharer } from './src/lib/fileSharer';
import { haptics } from './src/lib/haptics';
import { keepAwake } from './src/lib/keepAwake';
import { location } from './src/lib/location';
import { NativeDateTimeInput } from './src/lib/NativeDateTimeInput';
import { createNetworkMonitor } from './src/lib/network';
import { photoPicker } from './src/lib/photoPicker';
import { printer } from './src/lib/printer';
import { createPushNotifications } from './src/lib/push';
import { secureStore } from './src/lib/secureStore';
import { speech } from './src/lib/speech';
import { voiceRecorder } from './src/lib/voiceRecorder';
import { YandexMapView } from './src/lib/YandexMapView';
import type { PlatformAdapters } from './src/types/adapters';

const adapters: PlatformAdapters = {
  apiUrl: appConfig.apiUrl,
  // Expo's global fetch rejects the file descriptors that uploads put in FormData.
  httpAdapter: 'xhr',
  createSocket: (url) => new WebSocket(url),
  generateUuid: randomUUID,
  secureStore,
  storage: AsyncStorage,
  network: createNetworkMonitor(appConfig.apiUrl),
  haptics,
  keepAwake,
  openSettings: () => void Linking.openSettings(),
  camera,
  location,
  MapView: YandexMapView,
  DateTimeInput: NativeDateTimeInput,
  audioPlayer,
  speech,
  voiceRecorder,
  push: createPushNotifications(),
  crashReporter: createCrashReporter(),
  photoPicker,
  documentPicker,
  fileSharer,
  printer,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters }));
