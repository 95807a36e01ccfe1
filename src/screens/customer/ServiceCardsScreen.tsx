import { useTranslation } from 'react-i18next';

import type { ServiceCardResponse } from '../../api/generated';
import { CollapsibleSection } from '../../components/domain/CollapsibleSection';
import { ServiceCardItem } from '../../components/orders/serviceCards/ServiceCardItem';
import { QueryContent } from '../../components/states/QueryContent';
import { Screen, SkeletonCards, StatusMessage } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useMyServiceCards } from '../../hooks/queries/serviceCards';

export function ServiceCardsScreen() {
  const cardsQuery = useMyServiceCards();
  return (
    <Screen onRefresh={cardsQuery.refetch}>
      <QueryContent query={cardsQuery} skeleton={<SkeletonCards />}>
        {(cards) => <CardList cards={cards} />}
      </QueryContent>
    </Screen>
  );
}

function CardList({ cards }: { cards: ServiceCardResponse[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const activeCards = cards.filter((card) => card.status === 'active');
  const inactiveCards = cards.filter((card) => card.status !== 'active');

  return (
    <>
      {activeCards.map((card) => (
        <ServiceCardItem key={card.id} card={card} />
      ))}
      {activeCards.length === 0 && (
        <StatusMessage
          illustration="serviceCard"
          title={t('serviceCards.empty.title')}
          message={t('serviceCards.empty.message')}
          action={{
            label: t('orders.empty.action'),
            onPress: () => navigation.navigate('CustomerTabs', { screen: 'Nearby' }),
          }}
        />
      )}
      <CollapsibleSection title={t('serviceCards.inactive')} count={inactiveCards.length}>
        {inactiveCards.map((card) => (
          <ServiceCardItem key={card.id} card={card} />
        ))}
      </CollapsibleSection>
    </>
  );
}
