import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RouteName } from '../../types/navigation';

const STEP_ROUTE_NAMES: readonly string[] = [
  'PickupSearch',
  'PinEntry',
  'PickupVerify',
  'PickupRefused',
  'PickupComplete',
  'Override',
  'OverrideReview',
] satisfies RouteName[];

interface PickupExit {
  returnsToScanner: boolean;
  /** Closes every step of the current pickup, which returns to the screen that began it. */
  exitPickup: () => void;
}

function countSteps(routes: readonly { name: string }[]): number {
  return [...routes].reverse().findIndex(({ name }) => !STEP_ROUTE_NAMES.includes(name));
}

export function usePickupExit(): PickupExit {
  const navigation = useNavigation();
  const stepCount = useNavigationState(({ routes }) => countSteps(routes));
  const returnsToScanner = useNavigationState(
    ({ routes }) => routes[routes.length - countSteps(routes) - 1]?.name === 'Scanner',
  );
  const exitPickup = useCallback(
    () => navigation.dispatch(StackActions.pop(stepCount)),
    [navigation, stepCount],
  );
  return { returnsToScanner, exitPickup };
}
