import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../../../contexts/DependenciesContext';
import type { Dependencies } from '../../../services/createDependencies';
import type { AudioSource } from '../../../types/audio';
import type { LocalFile } from '../../../types/files';

/** A clip on the server, by its relative URL, or a recording on this phone. */
export type PlayableClip = { url: string } | { file: LocalFile };

interface ClipPlayer {
  isPlaying: boolean;
  /** Rejects when the clip fails to load or play. */
  playClip: (clip: PlayableClip) => Promise<void>;
  stopClip: () => void;
}

/** Plays one clip at a time, and stops it on unmount. */
export function useClipPlayer(): ClipPlayer {
  const dependencies = useDependencies();
  const [isPlaying, setIsPlaying] = useState(false);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  function stopClip() {
    controller.current?.abort();
    setIsPlaying(false);
  }

  async function playClip(clip: PlayableClip) {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    signal.addEventListener('abort', () => dependencies.audioPlayer.stopAudio());
    setIsPlaying(true);
    try {
      const source = await resolveSource(dependencies, clip);
      if (!signal.aborted) await dependencies.audioPlayer.playAudio(source);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      if (!signal.aborted) setIsPlaying(false);
    }
  }

  return { isPlaying, playClip, stopClip };
}

async function resolveSource(
  { api, apiUrl, session }: Dependencies,
  clip: PlayableClip,
): Promise<AudioSource> {
  if ('file' in clip) return { uri: clip.file.uri };
  // The native player cannot refresh an expired access token; an API request does.
  await api.getProfile();
  return {
    uri: apiUrl + clip.url,
    headers: { Authorization: `Bearer ${session.getAccessToken()}` },
  };
}
