import { createAudioPlayer, type AudioPlayer as NativePlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from '../types/audio';

const LOAD_TIMEOUT_MS = 5_000;
// A clip lasts at most 15 seconds, so a longer playback has stalled.
const PLAYBACK_TIMEOUT_MS = 25_000;

let playbackController: AbortController | undefined;

export const audioPlayer: AudioPlayer = {
  async playAudio(source) {
    playbackController?.abort();
    playbackController = new AbortController();
    const { signal } = playbackController;

    // The native default on iOS is false, although the documented one is true.
    await setAudioModeAsync({ playsInSilentMode: true });
    if (signal.aborted) return;
    const player = createAudioPlayer(source);
    try {
      await playUntilEnd(player, signal);
    } finally {
      // `remove` only unregisters the player; `release` stops it.
      player.remove();
      player.release();
    }
  },

  stopAudio: () => playbackController?.abort(),
};

function playUntilEnd(player: NativePlayer, signal: AbortSignal): Promise<void> {
  let loadTimer: ReturnType<typeof setTimeout>;
  let playbackTimer: ReturnType<typeof setTimeout>;

  return new Promise<void>((resolve, reject) => {
    loadTimer = setTimeout(() => reject(new Error('Audio load timed out')), LOAD_TIMEOUT_MS);
    playbackTimer = setTimeout(() => reject(new Error('Playback stalled')), PLAYBACK_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve());
    player.addListener('playbackStatusUpdate', ({ isLoaded, error, didJustFinish }) => {
      if (isLoaded) clearTimeout(loadTimer);
      if (error) reject(new Error(`Playback failed: ${error}`));
      if (didJustFinish) resolve();
    });
    player.play();
  }).finally(() => {
    clearTimeout(loadTimer);
    clearTimeout(playbackTimer);
  });
}
