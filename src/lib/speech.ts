import { speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from '../types/audio';
import { ignoreError } from '../utils/promises';

export const speech: SpeechSynthesizer = {
  speakText(text) {
    // `speak` appends to a queue, so repeated replays would otherwise accumulate.
    stop()
      .catch(ignoreError)
      .then(() => speak(text, { language: 'en' }))
      .catch(ignoreError);
  },
};
