import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MemberResponse } from '../../api/generated';
import { MAX_NOTE_LENGTH } from '../../config/generatedLimits';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useSaveGuest, useUpdateMemberNote } from '../../hooks/queries/members';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import {
  createRequiredTextSchema,
  createTextSchema,
  optionalPhoneSchema,
} from '../../utils/fieldSchemas';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { Text } from '../ui';

const noteFormSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH) });
const guestFormSchema = noteFormSchema.extend({
  displayName: createRequiredTextSchema(i18n.t('members.form.nameRequired')),
  phone: optionalPhoneSchema,
});

const NOTE_FIELD_PROPS = {
  name: 'note',
  label: i18n.t('members.form.note'),
  hint: i18n.t('members.form.noteHint'),
  multiline: true,
} as const;

/** Edits `guest`. Without one, it adds a guest and opens their page. */
export function GuestForm({ guest }: { guest?: MemberResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const saveGuest = useSaveGuest(guest?.userId);
  const form = useValidatedForm({
    schema: guestFormSchema,
    defaultValues: {
      displayName: guest?.displayName ?? '',
      phone: guest?.guestPhone ?? '',
      note: guest?.note ?? '',
    },
    onSubmit: async (values, changes) => {
      await saveGuest.mutateAsync({ values, changes });
      showSuccessToast(t('members.form.saved', { name: values.displayName }));
    },
  });

  const addedGuestId = !guest && form.isSaved ? saveGuest.data?.userId : undefined;
  useEffect(() => {
    if (addedGuestId) navigation.navigate('MemberDetail', { userId: addedGuestId });
  }, [addedGuestId, navigation]);

  return (
    <FormScreen title={t(guest ? 'members.form.editTitle' : 'members.form.addTitle')} form={form}>
      <Text color="textMuted">{t('members.form.introduction')}</Text>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('members.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('members.form.phone')}
        inputMode="tel"
        autoComplete="off"
      />
      <FormTextField control={form.control} {...NOTE_FIELD_PROPS} />
    </FormScreen>
  );
}

/** An account holder keeps their own name and phone, so staff edit only the note. */
export function MemberNoteForm({ member }: { member: MemberResponse }) {
  const { t } = useTranslation();
  const updateNote = useUpdateMemberNote(member.userId);
  const form = useValidatedForm({
    schema: noteFormSchema,
    defaultValues: { note: member.note },
    onSubmit: async (values, changes) => {
      if ('note' in changes) await updateNote.mutateAsync(values);
      showSuccessToast(t('members.form.noteSaved'));
    },
  });

  return (
    <FormScreen title={t('members.form.noteTitle')} form={form}>
      <Text color="textMuted">
        {t('members.form.noteIntroduction', { name: member.displayName })}
      </Text>
      <FormTextField control={form.control} {...NOTE_FIELD_PROPS} />
    </FormScreen>
  );
}
