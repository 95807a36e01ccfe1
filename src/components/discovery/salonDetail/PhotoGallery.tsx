import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../../theme';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Illustration, Text } from '../../ui';

interface PhotoGalleryProps {
  salonName: string;
  photoUrls: string[];
  height: number;
}

export function PhotoGallery({ salonName, photoUrls, height }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [photoIndex, setPhotoIndex] = useState(0);
  const photoProps = { salonName, height, borderRadius: 0 };

  if (photoUrls.length === 0) {
    return (
      <View style={[styles.illustration, { height }]}>
        <Illustration name="salon" />
      </View>
    );
  }
  if (photoUrls.length === 1)
    return <SalonPhoto photoUrl={photoUrls.at(0)} width="100%" {...photoProps} />;
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        role="group"
        aria-label={t('discovery.detail.photos', { name: salonName })}
        scrollEventThrottle={16}
        onScroll={(event) => setPhotoIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photoUrls.map((photoUrl) => (
          <SalonPhoto key={photoUrl} photoUrl={photoUrl} width={width} {...photoProps} />
        ))}
      </ScrollView>
      <View style={styles.counter}>
        <Text variant="badge" color="onPrimary">
          {t('discovery.detail.photoCounter', {
            number: photoIndex + 1,
            total: photoUrls.length,
          })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: radii.sheet + spacing.sm,
    backgroundColor: colors.border,
  },
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: radii.sheet + spacing.md,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.photoOverlay,
  },
}));
