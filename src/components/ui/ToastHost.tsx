import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from './Banner';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { displayCurrentToast } from '../../utils/toastDisplay';

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => displayCurrentToast, []);
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.header} swipeable={false} />;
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

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
    borderRadius: radii.input,
    boxShadow: `0 6px 20px -6px ${colors.backdrop}`,
    pointerEvents: 'none',
  },
}));
