import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { GuestMatches } from './GuestMatches';
import type { MemberSummaryResponse } from '../../../api/generated';
import { useQueue } from '../../../hooks/queries/queue';
import { useSalonServices } from '../../../hooks/queries/services';
import { i18n } from '../../../i18n';
import { nameSchema, optionalPhoneSchema } from '../../../utils/fieldSchemas';
import { FormTextField } from '../../forms/FormTextField';
import { formatMemberDetails } from '../../members/memberText';
import { QueryContent } from '../../states/QueryContent';
import {
  Banner,
  Button,
  ChipGroup,
  GroupHeading,
  InitialsCircle,
  ListRow,
  RowGroup,
} from '../../ui';
import { ServiceOptions } from '../join/ServiceOptions';

const MIN_SEARCH_LENGTH = 2;

export const walkInSchema = z.object({
  guest: z.custom<MemberSummaryResponse>().nullable(),
  displayName: nameSchema,
  phone: optionalPhoneSchema,
  preferredStaffId: z.string().nullable(),
  serviceId: z.string().min(1, i18n.t('ticket.join.serviceRequired')),
});

interface FieldsProps {
  control: Control<z.input<typeof walkInSchema>, unknown, z.output<typeof walkInSchema>>;
}

export function GuestFields({
  control,
  onGuestSelected,
}: FieldsProps & { onGuestSelected: () => void }) {
  const { t } = useTranslation();
  const { value: guest, onChange } = useController({ control, name: 'guest' }).field;
  const name = useWatch({ control, name: 'displayName' }).trim();

  function selectGuest(match: MemberSummaryResponse) {
    onGuestSelected();
    onChange(match);
  }

  if (guest) {
    return (
      <RowGroup>
        <ListRow
          leading={<InitialsCircle name={guest.displayName} tone="primary" />}
          title={guest.displayName}
          subtitle={formatMemberDetails(guest)}
          trailing={
            <Button
              variant="link"
              label={t('queueConsole.walkIn.changeGuest')}
              onPress={() => onChange(null)}
            />
          }
        />
      </RowGroup>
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
      {name.length >= MIN_SEARCH_LENGTH && <GuestMatches name={name} onSelect={selectGuest} />}
      <FormTextField
        control={control}
        name="phone"
        label={t('queueConsole.walkIn.phone')}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}

export function StylistField({ control, branchId }: FieldsProps & { branchId: string }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'preferredStaffId' }).field;
  const stylists = useQueue(branchId).data?.stylists ?? [];
  const label = t('queueConsole.walkIn.stylistHeading');
  const options = [
    { value: null, label: t('ticket.anyStylist') },
    ...stylists.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  return (
    <>
      <GroupHeading title={label} />
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </>
  );
}

export function ServiceField({ control }: FieldsProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'serviceId' }).field;
  const query = useSalonServices();
  return (
    <QueryContent query={query}>
      {(services) =>
        services.length > 0 ? (
          <ServiceOptions
            isStandardOnly
            title={t('queueConsole.walkIn.serviceHeading')}
            services={services}
            selectedId={value}
            onSelect={onChange}
          />
        ) : (
          <Banner tone="warning" message={t('queueConsole.walkIn.noServices')} />
        )
      }
    </QueryContent>
  );
}
