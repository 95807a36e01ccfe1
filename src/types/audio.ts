import type { PermissionStatus } from './device';
import type { LocalFile } from './files';

export interface AudioSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface AudioPlayer {
  /** Resolves when playback ends. Rejects when `source` fails to load or play. */
  playAudio(source: AudioSource): Promise<void>;
}

export interface SpeechSynthesizer {
  speakText(text: string): void;
}

export interface VoiceRecorder {
  requestPermission(): Promise<PermissionStatus>;
  startRecording(): Promise<void>;
  /** Resolves with the recording as AAC in an .m4a file. */
  stopRecording(): Promise<LocalFile>;
}
