import type { PermissionStatus } from './device';
import type { LocalFile } from './files';

export interface AudioSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface AudioPlayer {
  /**
   * Replaces the current playback. Resolves when `source` ends or is stopped, and rejects when it
   * fails to load or play.
   */
  playAudio(source: AudioSource): Promise<void>;
  stopAudio(): void;
}

export interface SpeechSynthesizer {
  /** Replaces the current utterance. Does not throw. */
  speakText(text: string): void;
}

export interface VoiceRecorder {
  requestPermission(): Promise<PermissionStatus>;
  startRecording(): Promise<void>;
  /** Resolves with the recording as AAC in an .m4a file. */
  stopRecording(): Promise<LocalFile>;
}
