import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormSubmission } from '../../hooks/common/useValidatedForm';
import { Screen, StackHeader } from '../ui';
import { FormSubmitButton } from './SubmitButton';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps {
  title: string;
  form: FormSubmission;
  submitLabel?: string;
  /** Closes the screen without a question, because the edited record has been removed. */
  isRemoved?: boolean;
}

/** A create or edit screen. It closes after a successful save and guards unsaved input. */
export function FormScreen({
  title,
  form,
  submitLabel,
  isRemoved,
  children,
}: PropsWithChildren<FormScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFinished = form.isSaved || isRemoved;

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={<FormSubmitButton form={form} label={submitLabel ?? t('common.save')} />}
    >
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty && !isFinished} />
    </Screen>
  );
}
