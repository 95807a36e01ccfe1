import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from '../types/audio';
import { applyTimeout, ignoreError } from '../utils/promises';

const PREPARATION_TIMEOUT_MS = 1_000;

export const speech: SpeechSynthesizer = {
  speakText(text) {
    const preparation = Promise.allSettled([
      // `speak` appends to a queue, so repeated replays would otherwise accumulate.
      stop(),
      // iOS speaks through the app's audio session, which silent mode mutes by default.
      setAudioModeAsync({ playsInSilentMode: true }),
    ]);
    applyTimeout(preparation, PREPARATION_TIMEOUT_MS)
      .catch(ignoreError)
      .then(() => speak(text, { language: 'en' }))
      .catch(ignoreError);
  },
};
