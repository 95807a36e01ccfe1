import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootRoutes } from '../types/navigation';

export const navigationRef = createNavigationContainerRef<RootRoutes>();
