import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { TabRoutes } from '../../types/navigation';

/** Hands a route parameter of the station to `onValue` once, then clears it so that the same value can arrive again. */
export function useStationParam(
  name: 'eventId' | 'guardianUserId',
  onValue: (value: string) => void,
): void {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'StationTab'>>();
  const value = useRoute<RouteProp<TabRoutes, 'StationTab'>>().params?.[name];
  const handleValue = useEffectEvent(onValue);
  useEffect(() => {
    if (value !== undefined) {
      handleValue(value);
      navigation.setParams({ [name]: undefined });
    }
  }, [navigation, name, value]);
}
