import { setupListeners } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { measureClockOffset } from '../services/time/server-clock';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** On reconnection and on return to the foreground, refreshes action queries and the server clock offset. */
export function useConnectivitySync(): void {
  const services = useServices();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
        const { network } = services;
        const unsubscribe = network.subscribe(() =>
          dispatch(network.isOnline() ? onOnline() : onOffline()),
        );
        const subscription = AppState.addEventListener('change', state =>
          dispatch(state === 'active' ? onFocus() : onFocusLost()),
        );
        return () => {
          unsubscribe();
          subscription.remove();
        };
      }),
    [services, dispatch],
  );

  useEffect(() => {
    if (isOnline && isAppActive) {
      measureClockOffset(services).catch(services.crashReporter.reportError);
    }
  }, [services, isOnline, isAppActive]);
}
