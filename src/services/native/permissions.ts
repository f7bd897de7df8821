import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  PermissionKind,
  PermissionService,
  PermissionStatus,
} from '../device/device-services';
import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  DEVICE_SCOPE,
  readStoredValue,
  type StorageKey,
  writeStoredValue,
} from '../storage/stored-values';

const IS_ANDROID = Platform.OS === 'android';
const CAMERA = IS_ANDROID ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA;
const LOCATION = IS_ANDROID
  ? PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION
  : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'unavailable',
};

const CHECKS: Record<PermissionKind, () => Promise<SystemStatus>> = {
  camera: () => check(CAMERA),
  location: () => check(LOCATION),
  notifications: async () => (await checkNotifications()).status,
};

const REQUESTS: Record<PermissionKind, () => Promise<SystemStatus>> = {
  camera: () => request(CAMERA),
  // Android 12 and later ignore a request for fine location that does not include coarse location.
  location: async () =>
    IS_ANDROID
      ? (await requestMultiple([LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]))[LOCATION]
      : request(LOCATION),
  notifications: async () => (await requestNotifications(['alert', 'sound'])).status,
};

/** Android's check cannot tell "never asked" from "refused", so the refusal is stored. */
function getRefusalKey(kind: PermissionKind): StorageKey<boolean> {
  return { name: `permissionRefused/${kind}`, lifetime: 'device', defaultValue: false };
}

export function createPermissionService(storage: KeyValueStorage): PermissionService {
  function toStatus(kind: PermissionKind, systemStatus: SystemStatus): PermissionStatus {
    const wasRefused = IS_ANDROID && readStoredValue(storage, DEVICE_SCOPE, getRefusalKey(kind));
    return systemStatus === 'denied' && wasRefused ? 'denied' : STATUSES[systemStatus];
  }
  return {
    getStatus: async kind => toStatus(kind, await CHECKS[kind]()),
    async requestPermission(kind) {
      const systemStatus = await REQUESTS[kind]();
      writeStoredValue(storage, DEVICE_SCOPE, getRefusalKey(kind), systemStatus !== 'granted');
      return toStatus(kind, systemStatus);
    },
    openSettings: () => openSettings(),
  };
}
