import { useTranslation } from 'react-i18next';

import type { MemberResponse } from '../../api/generated';
import { useAddMember } from '../../hooks/queries/members';
import { CodeScanner } from '../domain/CodeScanner';

export interface ScannedMember {
  member: MemberResponse;
  shortCode: string;
}

/** Reads a customer's member code, which makes them a member of the salon. */
export function MemberCodeScanner({ onScan }: { onScan: (scanned: ScannedMember) => void }) {
  const { t } = useTranslation();
  const addMember = useAddMember();
  return (
    <CodeScanner
      kinds={['member']}
      instruction={t('members.scan.instruction')}
      fieldLabel={t('members.code.title')}
      onSubmit={async (shortCode) =>
        onScan({ member: await addMember.mutateAsync(shortCode), shortCode })
      }
    />
  );
}
