import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { SheetModal } from './SheetModal';
import { Text } from './Text';
import { createThemedStyles, durations, radii, sizes, spacing } from '../../theme';

interface SheetProps {
  title: string;
  subtitle?: string;
  isCentered?: boolean;
  footer?: ReactNode;
  onClose: () => void;
}

/**
 * A modal bottom sheet that is open while it is mounted and its screen is focused.
 *
 * For a sheet that leads to another, see `SharedSheetModal`.
 */
export function Sheet({
  title,
  subtitle,
  isCentered,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleAlignment = isCentered ? 'center' : undefined;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportHeight) > 0;

  return (
    <SheetModal label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
      >
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={FadeInDown.duration(durations.medium)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <Row align="flex-start" style={styles.header}>
            <Column grow style={[styles.titles, isCentered && styles.centeredTitles]}>
              <Text
                role="heading"
                variant={isCentered ? 'section' : 'title'}
                align={titleAlignment}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="secondary"
                  align={titleAlignment}
                  style={!isCentered && styles.fullWidthSubtitle}
                >
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.section, styles.footer, isOverflowing && styles.dividedFooter]}>
              {footer}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { padding: spacing.md, paddingLeft: spacing.gutter },
  titles: { paddingTop: spacing.sm },
  centeredTitles: { marginLeft: sizes.touchTarget + spacing.xs },
  // Extends below the close button to the right gutter.
  fullWidthSubtitle: { marginRight: -(sizes.touchTarget + spacing.xs) },
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.transparent },
  dividedFooter: { borderTopColor: colors.border },
}));
