import { useTranslation } from 'react-i18next';

import { IconCircle, Touchable } from '../../ui';

interface PlayButtonProps {
  isPlaying: boolean;
  onPlay: () => void;
  onStop: () => void;
}

export function PlayButton({ isPlaying, onPlay, onStop }: PlayButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`queueConsole.recorder.${isPlaying ? 'stopPlayback' : 'play'}`)}
      onPress={isPlaying ? onStop : onPlay}
    >
      <IconCircle icon={isPlaying ? 'stop' : 'play'} tone="primary" />
    </Touchable>
  );
}
