import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { voiceRecorder } from '../../src/lib/voiceRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function createNativeRecorder(overrides = {}) {
  const recorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: async () => {},
    record: () => {},
    stop: async () => {},
    release: jest.fn(),
    ...overrides,
  };
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  return recorder;
}

it('returns an .m4a upload and leaves recording mode', async () => {
  const { uri } = createNativeRecorder();

  await voiceRecorder.startRecording();
  const file = await voiceRecorder.stopRecording();

  expect(file.uploadPart).toEqual({ uri, name: 'recording.m4a', type: 'audio/mp4' });
  expect(setAudioModeAsync.mock.calls.flat()).toEqual([
    { allowsRecording: true, playsInSilentMode: true },
    { allowsRecording: false, playsInSilentMode: true },
  ]);
});

it('passes the output format of its own platform to the native constructor', async () => {
  createNativeRecorder();

  await voiceRecorder.startRecording();
  await voiceRecorder.stopRecording();

  const [{ outputFormat }] = AudioModule.AudioRecorder.mock.calls[0];
  expect(outputFormat).toBe(Platform.select({ ios: 'aac ', android: 'mpeg4' }));
});

it('releases the microphone when preparation hangs', async () => {
  const recorder = createNativeRecorder({ prepareToRecordAsync: () => new Promise(() => {}) });

  const assertion = expect(voiceRecorder.startRecording()).rejects.toThrow('Timed out');
  await jest.advanceTimersByTimeAsync(5_000);

  await assertion;
  expect(recorder.release).toHaveBeenCalled();
});

it.each([
  ['throws', { stop: () => Promise.reject(new Error('Stop failed')) }],
  ['produces no file', { uri: null }],
])('rejects and releases the microphone when stopping %s', async (_, overrides) => {
  const recorder = createNativeRecorder(overrides);
  await voiceRecorder.startRecording();

  await expect(voiceRecorder.stopRecording()).rejects.toThrow();

  expect(recorder.release).toHaveBeenCalled();
});

it('rejects a start while another is still preparing', async () => {
  createNativeRecorder();

  const results = await Promise.allSettled([
    voiceRecorder.startRecording(),
    voiceRecorder.startRecording(),
  ]);
  await voiceRecorder.stopRecording();

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

it('rejects a stop without a recording', async () => {
  await expect(voiceRecorder.stopRecording()).rejects.toThrow('No recording');
});
