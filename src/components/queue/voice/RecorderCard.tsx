import { useTranslation } from 'react-i18next';

import { ClipRow } from './ClipRow';
import { MAX_RECORDING_MS, type VoiceRecording } from './useVoiceRecording';
import type { VoiceClipResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { formatClipDuration } from '../../../utils/tickets';
import { Banner, Button, IconButton, ListRow, RowGroup } from '../../ui';

interface RecorderCardProps {
  recorder: VoiceRecording;
  /** The clip that applies until a recording replaces it. */
  savedClip: { title: string; clip: VoiceClipResponse } | null | undefined;
  emptyState: { title: string; subtitle: string };
}

/** Shows the current clip, and records a replacement. */
export function RecorderCard(props: RecorderCardProps) {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();
  const { status } = props.recorder;
  return (
    <>
      {status === 'denied' && (
        <Banner
          tone="warning"
          icon="mic-off-outline"
          message={t('queueConsole.recorder.denied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {status === 'failed' && <Banner tone="danger" message={t('queueConsole.recorder.failed')} />}
      <RowGroup>
        {status === 'recording' ? (
          <RecordingRow {...props.recorder} />
        ) : (
          <CurrentClipRow {...props} />
        )}
      </RowGroup>
    </>
  );
}

function RecordingRow({ elapsedMs, stopRecording }: VoiceRecording) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="mic"
      iconTone="danger"
      title={t('queueConsole.recorder.recording')}
      subtitle={t('queueConsole.recorder.progress', {
        elapsed: formatClipDuration(elapsedMs),
        maximum: formatClipDuration(MAX_RECORDING_MS),
      })}
      trailing={
        <IconButton
          variant="tinted"
          icon="stop"
          label={t('queueConsole.recorder.stop')}
          onPress={stopRecording}
        />
      }
    />
  );
}

function CurrentClipRow({ recorder, savedClip, emptyState }: RecorderCardProps) {
  const { t } = useTranslation();
  if (recorder.recording) {
    return (
      <ClipRow
        title={t('queueConsole.recorder.newRecording')}
        clip={recorder.recording}
        trailing={
          <Button
            variant="link"
            label={t('queueConsole.recorder.discard')}
            onPress={recorder.discardRecording}
          />
        }
      />
    );
  }

  const recordButton = (
    <Button
      variant="link"
      icon="mic-outline"
      label={t('queueConsole.recorder.record')}
      isLoading={recorder.status === 'starting'}
      onPress={recorder.startRecording}
    />
  );
  return savedClip ? (
    <ClipRow key={savedClip.clip.id} {...savedClip} trailing={recordButton} />
  ) : (
    <ListRow icon="volume-medium-outline" {...emptyState} trailing={recordButton} />
  );
}
