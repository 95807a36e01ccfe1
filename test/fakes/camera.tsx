import { View } from 'react-native';

/** Report a code with `fireEvent(screen.getByTestId('camera'), 'scan', text)`. */
export function createFakeCamera({ permission = 'granted' } = {}) {
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    QrCameraView: (props) => <View testID="camera" {...props} />,
  };
}
