import { useTranslation } from 'react-i18next';

import { VisitNoteRow, VisitNotesErrorBanner } from './VisitNoteRow';
import type { OrderResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useOrderVisitNotes } from '../../../hooks/queries/hairProfiles';
import { RowGroup } from '../../ui';

/** The notes on a customer's receipt. Each opens the hair profile. */
export function ReceiptVisitNotes({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useOrderVisitNotes(order.id);
  if (!query.data?.notes.length) return <VisitNotesErrorBanner query={query} />;
  return (
    <RowGroup>
      {query.data.notes.map((note) => (
        <VisitNoteRow
          key={note.id}
          note={note}
          customerId={order.userId}
          detail={t('visitNotes.savedToProfile')}
          onPress={() => navigation.navigate('HairProfile')}
        />
      ))}
    </RowGroup>
  );
}
