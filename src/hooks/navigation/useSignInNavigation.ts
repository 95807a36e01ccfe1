import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

import { useRootNavigation } from './useRootNavigation';
import type { UserResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { RouteStack } from '../../services/SavedRoutes';

interface SignInNavigation {
  /** Saves the current route and opens Sign-in. */
  openSignIn: () => void;
  /** Runs `action` when the user is signed in; otherwise calls `openSignIn`. */
  requireSignIn: (action: () => void) => void;
  /** Returns to the saved route or the start screen, and opens `nextRoutes` above it. */
  finishSignIn: (user: UserResponse, nextRoutes?: RouteStack) => void;
}

export function getStartRoutes(user: UserResponse | undefined): RouteStack {
  return [{ name: user?.employment ? 'MerchantTabs' : 'CustomerTabs' }];
}

export function useSignInNavigation(): SignInNavigation {
  const { session, savedRoutes } = useDependencies();
  const navigation = useRootNavigation();
  const container = use(NavigationContainerRefContext);

  function openSignIn() {
    savedRoutes.saveRoutes(container?.getRootState());
    navigation.navigate('SignIn');
  }

  return {
    openSignIn,
    requireSignIn: (action) => (session.getUserId() ? action() : openSignIn()),
    finishSignIn: (user, nextRoutes = []) => {
      const routes = [...(savedRoutes.getRoutes(user.id) ?? getStartRoutes(user)), ...nextRoutes];
      savedRoutes.clearRoutes();
      navigation.dispatch(CommonActions.reset({ routes }));
    },
  };
}
