import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBranches } from '../../../hooks/queries/branches';
import { i18n } from '../../../i18n';
import { createRequiredTextSchema } from '../../../utils/fieldSchemas';
import { QueryFallback } from '../../states/QueryStatus';
import { Field, OptionList, OptionRow, RowGroup, SwitchRow } from '../../ui';

export const staffSchema = z.object({
  title: createRequiredTextSchema(i18n.t('staff.form.jobTitleRequired')),
  isCashier: z.boolean(),
  branchIds: z.array(z.string()).min(1, i18n.t('staff.form.branchRequired')),
});

type StaffValues = z.input<typeof staffSchema>;

/** Edits `branchIds` and `isCashier` of the enclosing `FormProvider`. */
export function StaffAccessFields() {
  const { t } = useTranslation();
  const branchesQuery = useBranches();
  const cashier = useController<StaffValues, 'isCashier'>({ name: 'isCashier' }).field;
  const { field, fieldState } = useController<StaffValues, 'branchIds'>({ name: 'branchIds' });
  const branchIds = field.value;

  function toggleBranch(branchId: string) {
    const otherIds = branchIds.filter((id) => id !== branchId);
    field.onChange(branchIds.includes(branchId) ? otherIds : [...otherIds, branchId]);
  }

  return (
    <>
      <Field label={t('staff.form.branches')} error={fieldState.error?.message}>
        {branchesQuery.data ? (
          <OptionList isMultiple label={t('staff.form.branches')}>
            {branchesQuery.data.map(({ id, name, address }) => (
              <OptionRow
                key={id}
                role="checkbox"
                title={name}
                subtitle={address}
                isSelected={branchIds.includes(id)}
                onPress={() => toggleBranch(id)}
              />
            ))}
          </OptionList>
        ) : (
          <QueryFallback query={branchesQuery} />
        )}
      </Field>
      <Field label={t('staff.form.permissions')}>
        <RowGroup>
          <SwitchRow
            title={t('staff.cashier')}
            subtitle={t('staff.form.cashierHint')}
            value={cashier.value}
            onChange={cashier.onChange}
          />
        </RowGroup>
      </Field>
    </>
  );
}
