import type { Clock } from '@kinlatch/domain/time';
import { useEffect } from 'react';
import type { AppServices } from '../../src/services/app-services';
import type {
  DeviceInfo,
  HapticFeedback,
  PermissionKind,
  PermissionStatus,
  Position,
} from '../../src/services/device/device-services';
import type {
  LocalNotification,
  NotificationTarget,
  ScheduledNotification,
} from '../../src/services/device/notification-service';
import type { ScannerViewProps, SharedFile } from '../../src/services/device/picker-services';
import { TapRelay } from '../../src/services/device/tap-relay';
import type { FirebaseClient } from '../../src/services/firebase/firebase-client';
import { FakeNetwork } from './fake-network';
import { createMemoryStorage } from './memory-storage';
import { Signal } from '../../src/utils/signal';
import { TypedDateDialog } from './TypedDateDialog';

/** Stands in for a phone's hardware and system dialogs. Tests and the preview set its inputs and read its outputs. */
export class FakePhone {
  storage = createMemoryStorage();
  readonly network = new FakeNetwork();
  device: DeviceInfo = {
    deviceId: 'preview-phone',
    appVersion: '1.0.0',
    locale: 'en-US',
    countryCode: 'US',
    timezone: 'America/Chicago',
  };

  permissions: Record<PermissionKind, PermissionStatus> = {
    camera: 'granted',
    location: 'undetermined',
    notifications: 'granted',
  };
  /** The user's answer to a system permission prompt. */
  promptAnswer: PermissionStatus = 'granted';
  hasCamera = true;
  /** What the pickers return. Null is a cancellation. */
  pickedPhoto: string | null = null;
  pickedFile: { name: string; base64: string } | null = null;

  isAtFullBrightness = false;
  scheduledNotifications: readonly ScheduledNotification[] = [];
  readonly displayedNotifications: LocalNotification[] = [];
  readonly sharedContents: { message?: string; file?: SharedFile }[] = [];
  readonly openedUrls: string[] = [];
  readonly hapticFeedbacks: HapticFeedback[] = [];
  readonly reportedErrors: unknown[] = [];

  readonly scans = new Signal<string>();
  private readonly positions = new Signal<Position>();
  private readonly taps = new TapRelay();
  private position: Position | null = null;

  scanText(text: string): void {
    this.scans.emit(text);
  }

  moveTo(lat: number, lng: number, accuracyM = 10): void {
    this.position = { lat, lng, accuracyM };
    this.positions.emit(this.position);
  }

  tapNotification(target: NotificationTarget): void {
    this.taps.relayTap(target);
  }

  createServices(firebase: FirebaseClient, clock: Clock): AppServices {
    const { scans } = this;
    const hasCamera = (): boolean => this.hasCamera;
    function ScannerView({ isActive, onScan, onUnavailable }: ScannerViewProps): null {
      useEffect(() => (isActive ? scans.subscribe(onScan) : undefined), [isActive, onScan]);
      useEffect(() => (hasCamera() ? undefined : onUnavailable()), [onUnavailable]);
      return null;
    }

    return {
      firebase: this.network.attachClient(firebase),
      clock,
      storage: this.storage,
      device: this.device,
      network: this.network,
      scanner: { ScannerView },
      datePicker: { DatePickerDialog: TypedDateDialog },
      permissions: {
        getStatus: async kind => this.permissions[kind],
        requestPermission: async kind => {
          if (this.permissions[kind] === 'undetermined') {
            this.permissions[kind] = this.promptAnswer;
          }
          return this.permissions[kind];
        },
        openSettings: async () => void this.openedUrls.push('app-settings:'),
      },
      location: {
        getPosition: async () => this.position,
        watchPosition: onPosition => {
          if (this.position) {
            onPosition(this.position);
          }
          return this.positions.subscribe(onPosition);
        },
      },
      notifications: {
        displayNotification: async notification =>
          void this.displayedNotifications.push(notification),
        replaceScheduled: async notifications => void (this.scheduledNotifications = notifications),
        subscribeToTaps: this.taps.subscribe,
      },
      photoPicker: { pickPhoto: async () => this.pickedPhoto },
      documentPicker: {
        pickCsvFile: async () => {
          const file = this.pickedFile;
          return (
            file && {
              name: file.name,
              sizeBytes: Math.floor((file.base64.length * 3) / 4),
              readBase64: async () => file.base64,
            }
          );
        },
      },
      share: { shareContent: async content => void this.sharedContents.push(content) },
      brightness: {
        setMaximum: async () => void (this.isAtFullBrightness = true),
        restoreLevel: async () => void (this.isAtFullBrightness = false),
      },
      haptics: { playFeedback: feedback => void this.hapticFeedbacks.push(feedback) },
      links: { openUrl: async url => void this.openedUrls.push(url) },
      splash: { hideSplash: () => {} },
      crashReporter: { reportError: error => void this.reportedErrors.push(error) },
    };
  }
}
