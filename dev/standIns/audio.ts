import type { AudioPlayer, VoiceRecorder } from '../../src/types/audio';

export const browserAudioPlayer: AudioPlayer = {
  async playAudio({ uri, headers }) {
    // An audio element cannot send the Authorization header.
    const response = await fetch(uri, { headers });
    const audio = new Audio(URL.createObjectURL(await response.blob()));
    await audio.play();
    await new Promise((resolve) => audio.addEventListener('ended', resolve));
  },
};

export const browserVoiceRecorder: VoiceRecorder = {
  requestPermission: async () => 'denied',
  startRecording: () => Promise.reject(new Error('Recording permission is denied')),
  stopRecording: () => Promise.reject(new Error('No recording is in progress')),
};
