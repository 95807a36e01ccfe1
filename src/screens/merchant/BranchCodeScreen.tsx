import { useTranslation } from 'react-i18next';

import { ShortCodeDisplay } from '../../components/domain/ShortCodeDisplay';
import { ConfirmedActionButton } from '../../components/forms/ConfirmedActionButton';
import { usePrintPoster } from '../../components/salon/branches/usePrintPoster';
import { RecordLoader } from '../../components/salon/RecordLoader';
import { StaleDataBanner } from '../../components/states/QueryStatus';
import { Button, Card, Column, Screen, StackHeader, Text } from '../../components/ui';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useBranches, useReplaceQueueCode } from '../../hooks/queries/branches';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

export function BranchCodeScreen({ route }: RootScreenProps<'BranchCode'>) {
  const { t } = useTranslation();
  const { salonName, isOwner } = useEmployment();
  const query = useBranches();
  const printPoster = usePrintPoster();
  const title = t('branches.code.title');

  return (
    <RecordLoader kind="branches" title={title} query={query} recordId={route.params.branchId}>
      {(branch) => (
        <Screen
          header={<StackHeader title={title} />}
          footer={
            <Button
              icon="print-outline"
              label={t('branches.code.print')}
              isLoading={printPoster.isPending}
              onPress={() => printPoster.runAction(branch)}
            />
          }
        >
          <StaleDataBanner query={query} />
          <Card>
            <Column>
              <Text color="textMuted" align="center">
                {salonName}
              </Text>
              <Text role="heading" variant="title" align="center">
                {branch.name}
              </Text>
            </Column>
            <ShortCodeDisplay
              kind="join"
              code={branch.queueCode}
              label={t('branches.code.imageLabel')}
            />
          </Card>
          <Text color="textMuted" align="center">
            {t('branches.code.hint')}
          </Text>
          {isOwner && <ReplaceCodeButton branchId={branch.id} />}
        </Screen>
      )}
    </RecordLoader>
  );
}

function ReplaceCodeButton({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const replaceQueueCode = useReplaceQueueCode(branchId);
  return (
    <ConfirmedActionButton
      variant="dangerLink"
      icon="refresh-outline"
      label={t('branches.code.replace')}
      mutation={replaceQueueCode}
      confirmation={{
        title: t('branches.code.replaceTitle'),
        message: t('branches.code.replaceMessage'),
        confirmLabel: t('branches.code.replace'),
      }}
      onSuccess={() => showSuccessToast(t('branches.code.replaced'))}
    />
  );
}
