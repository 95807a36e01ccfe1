import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';

import { speech } from '../../src/lib/speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

async function speakText(text) {
  speech.speakText(text);
  await jest.advanceTimersByTimeAsync(0);
}

it('clears queued utterances before speaking', async () => {
  await speakText('Number 12');

  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

it('enables playback in silent mode', async () => {
  await speakText('Number 12');

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
});

it('speaks after 1 second when setting the audio mode hangs', async () => {
  setAudioModeAsync.mockReturnValueOnce(new Promise(() => {}));

  await speakText('Number 12');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(speak).toHaveBeenCalledTimes(1);
});

it('speaks even when clearing the queue fails', async () => {
  stop.mockRejectedValueOnce(new Error('Engine is not ready'));

  await speakText('Number 12');

  expect(speak).toHaveBeenCalledWith('Number 12', { language: 'en' });
});

it('does not throw when the speech engine does', async () => {
  speak.mockImplementationOnce(() => {
    throw new Error('No engine is installed');
  });

  await expect(speakText('Number 12')).resolves.toBeUndefined();
});
