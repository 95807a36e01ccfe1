import { View } from 'react-native';

/** Trigger a callback with `fireEvent(screen.getByTestId('map'), 'markerPress', markerId)`. */
export function FakeMapView(props) {
  return <View testID="map" {...props} />;
}
