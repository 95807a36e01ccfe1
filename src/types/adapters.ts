import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';

import type { AudioPlayer, SpeechSynthesizer, VoiceRecorder } from './audio';
import type {
  Camera,
  CrashReporter,
  DateTimeInputProps,
  Haptics,
  KeepAwake,
  KeyValueStore,
  LocationProvider,
  NetworkMonitor,
  PushNotifications,
} from './device';
import type { DocumentPicker, FileSharer, PhotoPicker, Printer } from './files';
import type { MapView } from './map';

/** Everything that the app needs from its platform. Each entry point supplies its own. */
export interface PlatformAdapters {
  apiUrl: string;
  httpAdapter: CreateAxiosDefaults['adapter'];
  createSocket: (url: string) => WebSocket;
  generateUuid: () => string;
  secureStore: KeyValueStore;
  storage: KeyValueStore;
  network: NetworkMonitor;
  haptics: Haptics;
  keepAwake: KeepAwake;
  openSettings: () => void;
  camera: Camera;
  location: LocationProvider;
  MapView: MapView;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  audioPlayer: AudioPlayer;
  speech: SpeechSynthesizer;
  voiceRecorder: VoiceRecorder;
  push: PushNotifications;
  crashReporter: CrashReporter;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  printer: Printer;
}
