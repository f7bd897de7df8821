export type Unsubscribe = () => void;

export interface DeviceInfo {
  deviceId: string;
  appVersion: string;
  /** BCP 47, such as `en-GB`. */
  locale: string;
  countryCode: string;
  timezone: string;
}

export interface NetworkService {
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export type PermissionKind = 'camera' | 'location' | 'notifications';

/** `undetermined` can still show the system prompt. `denied` can be changed only in system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface PermissionService {
  getStatus: (kind: PermissionKind) => Promise<PermissionStatus>;
  requestPermission: (kind: PermissionKind) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
}

export interface LocationService {
  /** Resolves to null when no fix arrives before the timeout. */
  getPosition: () => Promise<Position | null>;
  watchPosition: (onPosition: (position: Position) => void) => Unsubscribe;
}

export interface BrightnessService {
  setMaximum: () => Promise<void>;
  restoreLevel: () => Promise<void>;
}

export type HapticFeedback = 'success' | 'warning' | 'error' | 'selection';

export interface HapticsService {
  playFeedback: (feedback: HapticFeedback) => void;
}

export interface LinkService {
  /** Opens a `tel:` or `sms:` URL. Rejects on a device that cannot. */
  openUrl: (url: string) => Promise<void>;
}

export interface SplashService {
  hideSplash: () => void;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
}
