import { randomUUID } from 'node:crypto';

import { customerUser } from './users';
import { CREDENTIALS_KEY, INSTALLATION_KEY } from '../../src/services/Session';
import { createFakeAudioPlayer, createFakeVoiceRecorder } from '../fakes/audio';
import { createFakeCamera } from '../fakes/camera';
import { createFakeNetwork, createFakeStore } from '../fakes/device';
import { FakeDateTimeInput } from '../fakes/FakeDateTimeInput';
import { FakeHttpServer } from '../fakes/FakeHttpServer';
import { FakeMapView } from '../fakes/FakeMapView';
import { FakeSocketServer } from '../fakes/FakeSocketServer';
import { createFakeLocation } from '../fakes/location';
import { createFakePush } from '../fakes/push';

/** Returns fake `PlatformAdapters`, signed in as `user` unless it is null, plus their fake servers. */
export function createFakeAdapters({ user = customerUser, replies = {}, ...overrides } = {}) {
  const server = new FakeHttpServer({
    'GET /settings': { currencyCode: 'EUR' },
    'GET /me': user,
    'GET /me/idempotency-key': { isCommitted: false },
    ...replies,
  });
  const socketServer = new FakeSocketServer();
  const credentials = { accessToken: 'access-1', refreshToken: 'refresh-1', userId: user?.id };

  return {
    server,
    socketServer,
    apiUrl: 'https://api.example.com',
    httpAdapter: server.adapter,
    createSocket: socketServer.createSocket,
    generateUuid: randomUUID,
    secureStore: createFakeStore(user ? { [CREDENTIALS_KEY]: JSON.stringify(credentials) } : {}),
    storage: createFakeStore({ [INSTALLATION_KEY]: 'true' }),
    network: createFakeNetwork(),
    haptics: { playFeedback: jest.fn(), playVibration: jest.fn() },
    keepAwake: { acquireLock: jest.fn(() => jest.fn()) },
    openSettings: jest.fn(),
    camera: createFakeCamera(),
    location: createFakeLocation(),
    MapView: FakeMapView,
    DateTimeInput: FakeDateTimeInput,
    audioPlayer: createFakeAudioPlayer(),
    speech: { speakText: jest.fn() },
    voiceRecorder: createFakeVoiceRecorder(),
    push: createFakePush(),
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    fileSharer: { shareXlsx: jest.fn(async () => {}) },
    printer: { printHtml: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    ...overrides,
  };
}
