import { useTranslation } from 'react-i18next';

import { ApiError, convertToApiError } from '../../../api/ApiError';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useAddMember } from '../../../hooks/queries/members';
import { usePreviewCounterTopup } from '../../../hooks/queries/topups';
import type { ShortCodeKind } from '../../../utils/shortCodes';
import { CodeScanner } from '../../domain/CodeScanner';

/** Reads a member code, which opens their order, or a top-up code, which opens its confirmation. */
export function CheckoutScanner({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isCashier } = useEmployment();
  const addMember = useAddMember();
  const previewTopup = usePreviewCounterTopup();

  async function openCode(code: string, scannedKind: ShortCodeKind | undefined) {
    if (scannedKind === 'topup') return navigation.replace('CounterTopup', { code });
    try {
      const { userId } = await addMember.mutateAsync(code);
      navigation.replace('NewOrder', { userId });
    } catch (error) {
      // A typed code does not say which kind it is.
      const isUnknown = convertToApiError(error).code === 'invalid_member_code';
      if (!isUnknown || scannedKind || !isCashier) throw error;
      await openTypedTopupCode(code);
    }
  }

  async function openTypedTopupCode(code: string) {
    try {
      await previewTopup.mutateAsync({ branchId, code });
    } catch (error) {
      if (convertToApiError(error).code !== 'topup_code_not_found') throw error;
      throw new ApiError('not_found', t('checkout.scan.unknownCode'));
    }
    navigation.replace('CounterTopup', { code });
  }

  return (
    <CodeScanner
      kinds={['member', 'topup']}
      instruction={t('checkout.scan.instruction')}
      fieldLabel={t('checkout.scan.field')}
      onSubmit={openCode}
    />
  );
}
