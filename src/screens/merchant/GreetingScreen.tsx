import { useTranslation } from 'react-i18next';

import { ConfirmedActionButton } from '../../components/forms/ConfirmedActionButton';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { RecorderCard } from '../../components/queue/voice/RecorderCard';
import { useVoiceRecording } from '../../components/queue/voice/useVoiceRecording';
import { IllustratedCard } from '../../components/salon/IllustratedCard';
import { QueryContent } from '../../components/states/QueryContent';
import { Banner, Screen, SkeletonRows, StackHeader } from '../../components/ui';
import { MAX_CLIP_SECONDS } from '../../config/generatedLimits';
import { useDeleteGreeting, useGreeting, useSaveGreeting } from '../../hooks/queries/greeting';
import { useProfile } from '../../hooks/queries/profile';
import { showSuccessToast } from '../../services/toasts';
import type { LocalFile } from '../../types/files';

export function GreetingScreen() {
  const { t } = useTranslation();
  const query = useGreeting();
  const name = useProfile().data?.displayName ?? '';
  const recorder = useVoiceRecording();
  const { recording } = recorder;
  const hasUnsavedChanges = recording !== null || recorder.status === 'recording';

  return (
    <Screen
      header={<StackHeader title={t('queueConsole.greeting.title')} />}
      footer={recording && <SaveButton file={recording.file} onSaved={recorder.discardRecording} />}
    >
      <IllustratedCard
        illustration="voice"
        title={t('queueConsole.greeting.headline')}
        message={t('queueConsole.greeting.explanation')}
      />
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {({ clip }) => (
          <>
            <RecorderCard
              recorder={recorder}
              savedClip={clip && { title: t('queueConsole.greeting.saved'), clip }}
              emptyState={{
                title: t('queueConsole.greeting.emptyTitle'),
                subtitle: t('queueConsole.greeting.emptyDetail', { seconds: MAX_CLIP_SECONDS }),
              }}
            />
            <Banner icon="bulb-outline" message={t('queueConsole.greeting.example', { name })} />
            {clip && !hasUnsavedChanges && <DeleteButton />}
          </>
        )}
      </QueryContent>
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

function SaveButton({ file, onSaved }: { file: LocalFile; onSaved: () => void }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSaveGreeting();

  function finishSave() {
    onSaved();
    showSuccessToast(t('queueConsole.greeting.saveSuccess'));
  }

  return (
    <SubmitButton
      label={t('queueConsole.greeting.save')}
      isLoading={isPending}
      errorMessage={error?.message}
      onPress={() => mutate(file, { onSuccess: finishSave })}
    />
  );
}

function DeleteButton() {
  const { t } = useTranslation();
  const deleteGreeting = useDeleteGreeting();
  return (
    <ConfirmedActionButton
      variant="dangerLink"
      label={t('queueConsole.greeting.delete')}
      mutation={deleteGreeting}
      confirmation={{
        title: t('queueConsole.greeting.deleteTitle'),
        message: t('queueConsole.greeting.deleteMessage'),
        confirmLabel: t('queueConsole.greeting.delete'),
      }}
    />
  );
}
