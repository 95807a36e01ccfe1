import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootRoutes } from '../../types/navigation';

/** `useNavigation` with the root stack's actions, which every nested screen inherits. */
export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation();
}
