import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from '../types/audio';
import { applyTimeout } from '../utils/promises';

const PLAYBACK_TIMEOUT_MS = 25_000;

export const audioPlayer: AudioPlayer = {
  async playAudio(source) {
    await setAudioModeAsync({ playsInSilentMode: true });
    const player = createAudioPlayer(source);
    const playback = new Promise<void>((resolve, reject) => {
      player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
        if (error) reject(new Error(`Audio playback failed: ${error}`));
        if (didJustFinish) resolve();
      });
      player.play();
    });
    await applyTimeout(playback, PLAYBACK_TIMEOUT_MS).finally(() => player.remove());
  },
};
