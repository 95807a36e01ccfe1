import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanionSheet } from './CompanionSheet';
import type { JoinChoices } from './joinChoices';
import type { CompanionRequest, JoinPreviewResponse } from '../../../api/generated';
import { MAX_COMPANIONS_PER_TICKET } from '../../../config/generatedLimits';
import { Avatar, IconButton, ListRow, RowGroup } from '../../ui';

interface CompanionListProps {
  preview: JoinPreviewResponse;
  companions: JoinChoices['companions'];
  onChange: (companions: CompanionRequest[]) => void;
}

export function CompanionList({ preview, companions, onChange }: CompanionListProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requests = companions.map(({ request }) => request);

  function addCompanion(request: CompanionRequest) {
    setIsSheetOpen(false);
    onChange([...requests, request]);
  }

  return (
    <>
      <RowGroup>
        {companions.map(({ request, service }) => (
          <ListRow
            key={request.displayName}
            leading={<Avatar personId={request.displayName} name={request.displayName} />}
            title={request.displayName}
            subtitle={service.name}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                label={t('ticket.companions.remove', { name: request.displayName })}
                onPress={() => onChange(requests.filter((other) => other !== request))}
              />
            }
          />
        ))}
        {companions.length < MAX_COMPANIONS_PER_TICKET && (
          <ListRow
            icon="person-add-outline"
            title={t(`ticket.companions.${companions.length > 0 ? 'addAnother' : 'title'}`)}
            subtitle={t('ticket.companions.hint')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <CompanionSheet
          preview={preview}
          addedNames={requests.map(({ displayName }) => displayName)}
          onAdd={addCompanion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
