import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { audioPlayer } from '../../src/lib/audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

async function startPlayback() {
  const player = { play: jest.fn(), remove: jest.fn(), release: jest.fn(), addListener: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  const outcome = audioPlayer.playAudio({ uri: 'file:///clip.m4a' }).then(
    () => 'ended',
    (error) => error.message,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { player, outcome, emitStatus: player.addListener.mock.calls[0]?.[1] };
}

it('plays in silent mode and releases the player once, despite repeated end events', async () => {
  const { player, outcome, emitStatus } = await startPlayback();

  emitStatus({ didJustFinish: true });
  emitStatus({ didJustFinish: true });

  expect(await outcome).toBe('ended');
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
  expect(player.release).toHaveBeenCalledTimes(1);
});

it('rejects when the player reports an error', async () => {
  const { outcome, emitStatus } = await startPlayback();

  emitStatus({ error: 'Response code: 404' });

  expect(await outcome).toBe('Playback failed: Response code: 404');
});

it('rejects and releases the player when loading takes 5 seconds', async () => {
  const { player, outcome } = await startPlayback();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(await outcome).toBe('Audio load timed out');
  expect(player.release).toHaveBeenCalled();
});

it('rejects when a loaded clip never ends', async () => {
  const { outcome, emitStatus } = await startPlayback();

  emitStatus({ isLoaded: true });
  await jest.advanceTimersByTimeAsync(25_000);

  expect(await outcome).toBe('Playback stalled');
});

it('rejects when the audio mode cannot be set', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));

  expect(await (await startPlayback()).outcome).toBe('Session is busy');
});

it('stops the current clip when another starts', async () => {
  const first = await startPlayback();

  const second = await startPlayback();

  expect(await first.outcome).toBe('ended');
  expect(second.player.release).not.toHaveBeenCalled();
});

it('creates no player when it is stopped before playback starts', async () => {
  const playback = audioPlayer.playAudio({ uri: 'file:///clip.m4a' });

  audioPlayer.stopAudio();
  await playback;

  expect(createAudioPlayer).not.toHaveBeenCalled();
});
