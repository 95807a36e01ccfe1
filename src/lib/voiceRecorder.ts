import {
  AudioModule,
  type AudioRecorder,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';

import { createLocalFile } from './localFiles';
import { resolvePermission } from './permissions';
import type { VoiceRecorder } from '../types/audio';

let recorder: AudioRecorder | null = null;

export const voiceRecorder: VoiceRecorder = {
  requestPermission: () => resolvePermission(requestRecordingPermissionsAsync),

  async startRecording() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    recorder ??= new AudioModule.AudioRecorder(RecordingPresets.HIGH_QUALITY);
    await recorder.prepareToRecordAsync(RecordingPresets.HIGH_QUALITY);
    recorder.record();
  },

  async stopRecording() {
    await recorder?.stop();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    if (!recorder?.uri) throw new Error('The recorder produced no file');
    return createLocalFile(recorder.uri, 'recording.m4a', 'audio/mp4');
  },
};
