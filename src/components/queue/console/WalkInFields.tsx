import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MemberMatches } from './MemberMatches';
import type { MemberSummaryResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { createRequiredTextSchema, optionalPhoneSchema } from '../../../utils/fieldSchemas';
import { FormTextField } from '../../forms/FormTextField';
import { formatMemberDetails } from '../../members/memberText';
import { Avatar, Banner, Button, ListRow, RowGroup } from '../../ui';

const MIN_NAME_SEARCH_LENGTH = 2;
const MIN_PHONE_SEARCH_LENGTH = 4;

export const walkInSchema = z.object({
  member: z.custom<MemberSummaryResponse>().nullable(),
  displayName: createRequiredTextSchema(i18n.t('queueConsole.walkIn.nameRequired')),
  phone: optionalPhoneSchema,
  preferredStaffId: z.string().nullable(),
  serviceIds: z.array(z.string()).min(1, i18n.t('ticket.join.serviceRequired')),
});

interface CustomerFieldsProps {
  form: UseFormReturn<z.input<typeof walkInSchema>, unknown, z.output<typeof walkInSchema>>;
}

/** The name and phone of a new guest, or the member whom either of them matched. */
export function CustomerFields({ form: { control, setValue } }: CustomerFieldsProps) {
  const { t } = useTranslation();
  const { value: member, onChange } = useController({ control, name: 'member' }).field;
  const [name, phone] = useWatch({ control, name: ['displayName', 'phone'] });

  function selectMember(match: MemberSummaryResponse) {
    // The two hidden fields must stay valid.
    setValue('displayName', match.displayName, { shouldValidate: true });
    setValue('phone', '', { shouldValidate: true });
    onChange(match);
  }

  if (member) {
    return (
      <>
        <RowGroup>
          <ListRow
            leading={<Avatar personId={member.userId} name={member.displayName} />}
            title={member.displayName}
            subtitle={formatMemberDetails(member)}
            trailing={
              <Button
                variant="link"
                label={t('queueConsole.walkIn.changeMember')}
                onPress={() => onChange(null)}
              />
            }
          />
        </RowGroup>
        {!member.isGuest && <Banner message={t('queueConsole.walkIn.memberNotice')} />}
      </>
    );
  }
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('queueConsole.walkIn.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {name.trim().length >= MIN_NAME_SEARCH_LENGTH && (
        <MemberMatches search={name.trim()} onSelect={selectMember} />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('queueConsole.walkIn.phone')}
        inputMode="tel"
        autoComplete="off"
      />
      {phone.trim().length >= MIN_PHONE_SEARCH_LENGTH && (
        <MemberMatches search={phone.trim()} onSelect={selectMember} />
      )}
    </>
  );
}
