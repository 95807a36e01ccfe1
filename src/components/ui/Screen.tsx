import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from './useRefreshControl';
import { createThemedStyles, sizes, spacing } from '../../theme';

interface ScreenProps {
  /** Placed below the status bar. Without it, the content starts at the top edge. */
  header?: ReactNode;
  /** The main action, pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child scrolls and pads itself, as `PagedList` does. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {header && <View style={{ paddingTop: insets.top }}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          // Measured from the caret, so it leaves room for the field's error line.
          bottomOffset={footerHeight + sizes.control}
          contentContainerStyle={styles.content}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footerBar, { paddingBottom: bottomInset }]}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
