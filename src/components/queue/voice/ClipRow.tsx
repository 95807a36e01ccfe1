import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayButton } from './PlayButton';
import { type PlayableClip, useClipPlayer } from './useClipPlayer';
import { formatClipDuration } from '../../../utils/tickets';
import { ListRow } from '../../ui';

interface ClipRowProps {
  title: string;
  clip: PlayableClip & { durationMs: number };
  trailing: ReactNode;
}

export function ClipRow({ title, clip, trailing }: ClipRowProps) {
  const { t } = useTranslation();
  const { isPlaying, playClip, stopClip } = useClipPlayer();
  const [hasFailed, setHasFailed] = useState(false);

  function startPlayback() {
    setHasFailed(false);
    playClip(clip).catch(() => setHasFailed(true));
  }

  return (
    <ListRow
      title={title}
      subtitle={
        hasFailed ? t('queueConsole.recorder.playbackFailed') : formatClipDuration(clip.durationMs)
      }
      leading={<PlayButton isPlaying={isPlaying} onPlay={startPlayback} onStop={stopClip} />}
      trailing={trailing}
    />
  );
}
