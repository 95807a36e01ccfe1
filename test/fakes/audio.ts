export function createFakeAudioPlayer() {
  return { playAudio: jest.fn(async () => {}), stopAudio: jest.fn() };
}

export function createFakeVoiceRecorder({ permission = 'granted' } = {}) {
  return {
    requestPermission: async () => permission,
    startRecording: jest.fn(async () => {}),
    stopRecording: jest.fn(async () => ({
      uri: 'file:///recording.m4a',
      name: 'recording.m4a',
      uploadPart: 'audio',
    })),
  };
}
