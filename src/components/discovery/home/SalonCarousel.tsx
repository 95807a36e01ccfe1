import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SalonTile, SalonTileSkeletons } from './SalonTile';
import { useRefetchOnFocus } from '../../../hooks/navigation/useRefetchOnFocus';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useHomeSalons } from '../../../hooks/queries/discovery';
import { spacing } from '../../../theme';
import { QueryFallback } from '../../states/QueryStatus';
import { Button, SectionHeading } from '../../ui';
import { NoSalonsMessage } from '../nearby/NoSalonsMessage';
import { useFallbackCity, useSearchArea } from '../nearby/useSearchArea';

export function SalonCarousel() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { area, fallbackReason } = useSearchArea();
  const [city] = useFallbackCity();
  const salonsQuery = useHomeSalons(area);
  useRefetchOnFocus(salonsQuery);
  const salons = salonsQuery.data;
  const isCityList = city !== undefined && salons?.at(0)?.distanceMeters === null;

  if (fallbackReason && !area) return <NoSalonsMessage />;
  return (
    <>
      <View style={styles.heading}>
        <SectionHeading
          title={isCityList ? t('home.salons.inCity', { city }) : t('home.salons.nearby')}
          trailing={
            <Button
              variant="link"
              label={t('home.salons.seeAll')}
              onPress={() => navigation.navigate('CustomerTabs', { screen: 'Nearby', params: {} })}
            />
          }
        />
      </View>
      {salons?.length ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.tiles}
        >
          {salons.map((salon) => (
            <SalonTile
              key={salon.branchId}
              salon={salon}
              showsQueue={!salonsQuery.isPlaceholderData}
            />
          ))}
        </ScrollView>
      ) : (
        <QueryFallback query={salonsQuery} skeleton={<SalonTileSkeletons />} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than the heading's text.
  heading: { marginVertical: -spacing.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
