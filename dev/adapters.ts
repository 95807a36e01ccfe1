import { browserAudioPlayer, browserVoiceRecorder } from './standIns/audio';
import { BrowserDateTimeInput } from './standIns/BrowserDateTimeInput';
import {
  browserNetwork,
  consoleCrashReporter,
  consoleHaptics,
  tabStorage,
} from './standIns/device';
import {
  browserDocumentPicker,
  browserFileSharer,
  browserPhotoPicker,
  browserPrinter,
} from './standIns/files';
import { PlottedMapView } from './standIns/PlottedMapView';
import { browserPush } from './standIns/push';
import { camera } from '../src/lib/camera';
import { keepAwake } from '../src/lib/keepAwake';
import { location } from '../src/lib/location';
import { speech } from '../src/lib/speech';
import type { PlatformAdapters } from '../src/types/adapters';

/** Set by the end-to-end tests, which run their own server without demo data. */
export const e2eApiUrl = sessionStorage.getItem('plait.dev.apiUrl');

export const devAdapters: PlatformAdapters = {
  apiUrl: e2eApiUrl ?? process.env.EXPO_PUBLIC_DEV_API_URL ?? '',
  httpAdapter: 'xhr',
  createSocket: (url) => new WebSocket(url),
  generateUuid: () => crypto.randomUUID(),
  secureStore: tabStorage,
  storage: tabStorage,
  network: browserNetwork,
  haptics: consoleHaptics,
  keepAwake,
  openSettings: () =>
    alert('On a phone, this opens Settings. Here, use the site permissions in the address bar.'),
  camera,
  location,
  MapView: PlottedMapView,
  DateTimeInput: BrowserDateTimeInput,
  audioPlayer: browserAudioPlayer,
  speech,
  voiceRecorder: browserVoiceRecorder,
  push: browserPush,
  crashReporter: consoleCrashReporter,
  photoPicker: browserPhotoPicker,
  documentPicker: browserDocumentPicker,
  fileSharer: browserFileSharer,
  printer: browserPrinter,
};
