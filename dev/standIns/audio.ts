import chimeUrl from './chime.m4a';
import { getStoredPermission } from './permissions';
import type { AudioPlayer, VoiceRecorder } from '../../src/types/audio';

let currentAudio: HTMLAudioElement | undefined;

export const browserAudioPlayer: AudioPlayer = {
  async playAudio({ uri, headers }) {
    // An audio element cannot send the Authorization header.
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`Audio request failed with status ${response.status}`);
    const audio = new Audio(URL.createObjectURL(await response.blob()));
    currentAudio?.pause();
    currentAudio = audio;
    await audio.play();
    // The element also fires 'pause' when it reaches the end.
    await new Promise((resolve) => audio.addEventListener('pause', resolve));
  },
  stopAudio: () => currentAudio?.pause(),
};

/** Chromium on Linux cannot encode AAC, so every recording is the same synthesised chime. */
export const browserVoiceRecorder: VoiceRecorder = {
  requestPermission: () => getStoredPermission('microphone'),
  startRecording: async () => {},
  async stopRecording() {
    const file = new File([await (await fetch(chimeUrl)).blob()], 'recording.m4a');
    return { uri: chimeUrl, name: file.name, uploadPart: file };
  },
};
