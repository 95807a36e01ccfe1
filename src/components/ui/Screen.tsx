import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from './useRefreshControl';
import { createThemedStyles, spacing } from '../../theme';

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

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header && <View style={{ paddingTop: insets.top }}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      <View style={[Boolean(footer) && styles.footerBar, { paddingBottom: bottomInset }]}>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
