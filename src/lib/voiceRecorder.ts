import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { createLocalFile } from './localFiles';
import { createPermission } from './permissions';
import type { VoiceRecorder } from '../types/audio';
import { applyTimeout } from '../utils/promises';

// The only preset that produces AAC in an .m4a file on both platforms.
const PRESET = RecordingPresets.HIGH_QUALITY;
// Unlike `prepareToRecordAsync`, the constructor takes the platform's options at the top level.
const NATIVE_OPTIONS = { ...PRESET, ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android) };
const RECORDER_TIMEOUT_MS = 5_000;

const permission = createPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync);
let recorder: AudioRecorder | null = null;

export const voiceRecorder: VoiceRecorder = {
  requestPermission: permission.requestPermission,

  async startRecording() {
    if (recorder) throw new Error('A recording is already in progress');
    try {
      // Assigned before the first `await`, so that a concurrent start is rejected.
      recorder = new AudioModule.AudioRecorder(NATIVE_OPTIONS);
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await applyTimeout(recorder.prepareToRecordAsync(PRESET), RECORDER_TIMEOUT_MS);
      recorder.record();
    } catch (error) {
      await releaseRecorder();
      throw error;
    }
  },

  async stopRecording() {
    if (!recorder) throw new Error('No recording is in progress');
    try {
      await applyTimeout(recorder.stop(), RECORDER_TIMEOUT_MS);
      if (!recorder.uri) throw new Error('The recorder produced no file');
      return createLocalFile(recorder.uri, 'recording.m4a', 'audio/mp4');
    } finally {
      await releaseRecorder();
    }
  },
};

async function releaseRecorder(): Promise<void> {
  recorder?.release();
  recorder = null;
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}
