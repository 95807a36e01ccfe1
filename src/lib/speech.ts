import * as Speech from 'expo-speech';

import type { SpeechSynthesizer } from '../types/audio';

export const speech: SpeechSynthesizer = {
  speakText: (text) => Speech.speak(text, { language: 'en' }),
};
