import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoGallery } from './PhotoGallery';
import { StatusBarContrast } from './StatusBarContrast';
import { createThemedStyles, durations, radii, sizes, spacing } from '../../../theme';
import { HeaderBar, IconButton, Skeleton, SkeletonRows, Text, useRefreshControl } from '../../ui';

const GALLERY_HEIGHT = 176;
// Less than the distance from the header's buttons to the photo counter, at any text size.
const COLLAPSE_OFFSET = 40;

interface GalleryLayoutProps {
  salonName: string;
  photoUrls: string[];
  headerAction: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** Content below a full-width gallery. Scrolling turns the header opaque. */
export function GalleryLayout({
  salonName,
  photoUrls,
  headerAction,
  onRefresh,
  children,
}: PropsWithChildren<GalleryLayoutProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <>
      {!isCollapsed && <StatusBarContrast />}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {isCollapsed && (
          <Animated.View
            entering={FadeIn.duration(durations.short)}
            exiting={FadeOut.duration(durations.short)}
            style={styles.headerBackground}
          />
        )}
        <HeaderBar>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
          {isCollapsed && (
            <Text variant="section" numberOfLines={1}>
              {salonName}
            </Text>
          )}
          <View style={styles.headerAction}>{headerAction}</View>
        </HeaderBar>
      </View>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        <PhotoGallery
          salonName={salonName}
          photoUrls={photoUrls}
          height={insets.top + GALLERY_HEIGHT}
        />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </>
  );
}

export function GallerySkeleton() {
  return (
    <>
      <Skeleton height={GALLERY_HEIGHT - sizes.header} />
      <Skeleton height={spacing.xl} width="60%" />
      <SkeletonRows />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerBackground: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  headerAction: { width: sizes.touchTarget },
  content: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
