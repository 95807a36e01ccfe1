import { addYears } from 'date-fns/addYears';
import { useTranslation } from 'react-i18next';

import { formatIsoDate } from '../../../utils/dates';
import { DateTimeField } from '../../forms/DateFields';
import { RowGroup, SwitchRow } from '../../ui';

interface ExpiryFieldProps {
  /** Null for a card that never expires. */
  expiresAt: string | null;
  error: string | undefined;
  onChange: (expiresAt: string | null) => void;
}

export function ExpiryField({ expiresAt, error, onChange }: ExpiryFieldProps) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('serviceCards.issue.hasExpiry')}
          value={expiresAt !== null}
          onChange={(hasExpiry) =>
            onChange(hasExpiry ? formatIsoDate(addYears(new Date(), 1)) : null)
          }
        />
      </RowGroup>
      {expiresAt !== null && (
        <DateTimeField
          mode="date"
          label={t('serviceCards.issue.expiry')}
          value={expiresAt}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
