import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from './Banner';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { displayCurrentToast } from '../../utils/toastDisplay';

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
  undo: (params) => <UndoToast {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => displayCurrentToast, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      // Over the header, so that the content which just changed stays visible.
      topOffset={insets.top + spacing.xs}
      bottomOffset={insets.bottom + sizes.tabBar + spacing.md}
      swipeable={false}
    />
  );
}

function ToastMessage({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  if (!isVisible || !text1) return null;
  return (
    <View style={styles.toast}>
      <Banner tone={type === 'error' ? 'danger' : 'success'} message={text1} />
    </View>
  );
}

function UndoToast({ text1, isVisible, onPress }: ToastConfigParams<unknown>) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Row gap="none" justify="space-between" style={styles.undoToast}>
      <Text color="background" style={styles.undoMessage}>
        {text1}
      </Text>
      <Touchable onPress={() => onPress()} style={styles.undoButton}>
        <Text variant="button" color="inverseAccent">
          {t('common.undo')}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  undoToast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
  undoMessage: { paddingVertical: spacing.sm },
  undoButton: { minHeight: sizes.control, justifyContent: 'center', paddingHorizontal: spacing.lg },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
    borderRadius: radii.input,
    boxShadow: `0 6px 20px -6px ${colors.backdrop}`,
    pointerEvents: 'none',
  },
}));
