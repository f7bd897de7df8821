import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { Signal } from '../../utils/signal';
import type { NetworkService } from '../device/device-services';

const changes = new Signal();
let isConnected = true;

// By default the library probes a third-party server. Our own requests already detect a connection without internet.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(state => {
  const isNowConnected = state.isConnected !== false;
  if (isNowConnected !== isConnected) {
    isConnected = isNowConnected;
    changes.emit();
  }
});
// iOS reports no change that happens while the app is in the background.
AppState.addEventListener('change', state => state === 'active' && NetInfo.refresh());

export const network: NetworkService = {
  isOnline: () => isConnected,
  subscribe: changes.subscribe,
};
