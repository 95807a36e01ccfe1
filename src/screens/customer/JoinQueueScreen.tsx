import { useTranslation } from 'react-i18next';

import type { JoinPreviewResponse } from '../../api/generated';
import { CompanionList } from '../../components/queue/join/CompanionList';
import {
  isJoinable,
  type JoinParams,
  resolveChoices,
} from '../../components/queue/join/joinChoices';
import { JoinFooter } from '../../components/queue/join/JoinFooter';
import { JoinSummaryCard, JoinSummarySkeleton } from '../../components/queue/join/JoinSummaryCard';
import { QueueUnavailableMessage } from '../../components/queue/join/QueueUnavailableMessage';
import { ServiceOptions } from '../../components/queue/join/ServiceOptions';
import { StylistOptions } from '../../components/queue/join/StylistOptions';
import { QueryContent } from '../../components/states/QueryContent';
import { Banner, Button, Screen, SkeletonRows, StackHeader } from '../../components/ui';
import { useRecordScan } from '../../hooks/common/useScannedCode';
import { useSignInNavigation } from '../../hooks/navigation/useSignInNavigation';
import { useJoinPreview } from '../../hooks/queries/tickets';
import type { RootScreenProps } from '../../types/navigation';

export function JoinQueueScreen({ navigation, route: { params } }: RootScreenProps<'JoinQueue'>) {
  const { t } = useTranslation();
  const query = useJoinPreview(params.queueCode, params.serviceIds);
  return (
    <Screen
      header={<StackHeader title={t('ticket.join.title')} />}
      footer={
        query.data && isJoinable(query.data) && <JoinFooter preview={query.data} params={params} />
      }
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <JoinSummarySkeleton />
            <SkeletonRows />
          </>
        }
      >
        {(preview) => (
          <JoinContent preview={preview} params={params} onChange={navigation.setParams} />
        )}
      </QueryContent>
    </Screen>
  );
}

interface JoinContentProps {
  preview: JoinPreviewResponse;
  params: JoinParams;
  onChange: (params: Partial<JoinParams>) => void;
}

function JoinContent({ preview, params, onChange }: JoinContentProps) {
  const { t } = useTranslation();
  const { openSignIn } = useSignInNavigation();
  const choices = resolveChoices(preview, params);
  useRecordScan(preview.branchId, params.queueCode, params.scannedAt);

  if (!isJoinable(preview)) {
    return (
      <>
        <JoinSummaryCard preview={preview} />
        <QueueUnavailableMessage preview={preview} />
      </>
    );
  }
  return (
    <>
      <JoinSummaryCard preview={preview} callWindow={choices.callWindow} />
      {!preview.participating && <Banner tone="warning" message={t('ticket.join.suspended')} />}
      <ServiceOptions
        title={t('ticket.join.serviceHeading')}
        services={preview.services}
        staffId={choices.preferredStaffId}
        selectedIds={choices.services.map(({ id }) => id)}
        onChange={(serviceIds) => onChange({ serviceIds })}
      />
      <CompanionList
        preview={preview}
        companions={choices.companions}
        onChange={(companions) => onChange({ companions })}
      />
      <StylistOptions
        title={t('ticket.join.stylistHeading')}
        preview={preview}
        choices={choices}
        onSelect={(preferredStaffId) => onChange({ preferredStaffId })}
      />
      {preview.hasHiddenStylists && (
        <Button variant="link" label={t('ticket.join.signInForStylists')} onPress={openSignIn} />
      )}
    </>
  );
}
