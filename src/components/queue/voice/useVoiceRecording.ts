import { useEffect, useRef, useState } from 'react';

import { MAX_CLIP_SECONDS } from '../../../config/generatedLimits';
import { useDependencies } from '../../../contexts/DependenciesContext';
import type { LocalFile } from '../../../types/files';

export const MAX_RECORDING_MS = MAX_CLIP_SECONDS * 1000;
const TICK_INTERVAL_MS = 100;

interface Recording {
  file: LocalFile;
  durationMs: number;
}

type RecordingStatus = 'idle' | 'starting' | 'recording' | 'denied' | 'failed';

export interface VoiceRecording {
  status: RecordingStatus;
  elapsedMs: number;
  recording: Recording | null;
  startRecording: () => void;
  stopRecording: () => void;
  discardRecording: () => void;
}

/** Records one clip. It stops at `MAX_RECORDING_MS`, and releases the microphone on unmount. */
export function useVoiceRecording(): VoiceRecording {
  const { voiceRecorder } = useDependencies();
  const [status, setStatus] = useState<RecordingStatus>('idle');
  const [elapsedMs, setElapsedMs] = useState(0);
  const [recording, setRecording] = useState<Recording | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function recordClip(stopSignal: AbortSignal): Promise<RecordingStatus> {
    if ((await voiceRecorder.requestPermission()) !== 'granted') return 'denied';
    await voiceRecorder.startRecording();
    setStatus('recording');
    const durationMs = await waitForStop(stopSignal, setElapsedMs);
    setRecording({ file: await voiceRecorder.stopRecording(), durationMs });
    return 'idle';
  }

  async function startRecording() {
    if (controller.current) return;
    controller.current = new AbortController();
    setStatus('starting');
    setElapsedMs(0);
    setStatus(await recordClip(controller.current.signal).catch(() => 'failed' as const));
    controller.current = null;
  }

  return {
    status,
    elapsedMs,
    recording,
    startRecording,
    stopRecording: () => controller.current?.abort(),
    discardRecording: () => setRecording(null),
  };
}

/** Resolves with the elapsed time once `stopSignal` aborts or `MAX_RECORDING_MS` has passed. */
async function waitForStop(
  stopSignal: AbortSignal,
  onTick: (elapsedMs: number) => void,
): Promise<number> {
  const startedAt = Date.now();
  let elapsedMs = 0;
  while (!stopSignal.aborted && elapsedMs < MAX_RECORDING_MS) {
    await new Promise<void>((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
    elapsedMs = Math.min(Date.now() - startedAt, MAX_RECORDING_MS);
    onTick(elapsedMs);
  }
  return elapsedMs;
}
