import type { Clock } from '@kinlatch/domain/time';
import type {
  BrightnessService,
  CrashReporter,
  DeviceInfo,
  HapticsService,
  LinkService,
  LocationService,
  NetworkService,
  PermissionService,
  SplashService,
} from './device/device-services';
import type { NotificationService } from './device/notification-service';
import type {
  DatePickerService,
  DocumentPickerService,
  PhotoPickerService,
  ScannerService,
  ShareService,
} from './device/picker-services';
import type { FirebaseClient } from './firebase/firebase-client';
import type { KeyValueStorage } from './storage/key-value-storage';

/** Everything that the app needs from the phone and the backend. Entry points supply it. */
export interface AppServices {
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  clock: Clock;
  device: DeviceInfo;
  network: NetworkService;
  permissions: PermissionService;
  scanner: ScannerService;
  location: LocationService;
  notifications: NotificationService;
  photoPicker: PhotoPickerService;
  datePicker: DatePickerService;
  documentPicker: DocumentPickerService;
  share: ShareService;
  brightness: BrightnessService;
  haptics: HapticsService;
  links: LinkService;
  splash: SplashService;
  crashReporter: CrashReporter;
}
