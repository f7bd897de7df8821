import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { Linking } from 'react-native';
import type { AppServices } from '../app-services';
import type { FirebaseClient } from '../firebase/firebase-client';
import type { KeyValueStorage } from '../storage/key-value-storage';
import { brightness } from './brightness';
import { crashReporter } from './crash-reporter';
import { datePicker } from './date-picker';
import { getDeviceInfo } from './device-info';
import { documentPicker } from './document-picker';
import { openEncryptedStorage } from './encrypted-storage';
import { haptics } from './haptics';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { createPermissionService } from './permissions';
import { photoPicker } from './photo-picker';
import { scanner } from './scanner';
import { share } from './share';
import { splash } from './splash';

export type ConnectFirebase = (persistence: Persistence) => FirebaseClient;

function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence({
    getItem: async key => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.setString(key, value),
    removeItem: async key => storage.removeKey(key),
  });
}

export async function createNativeServices(connectFirebase: ConnectFirebase): Promise<AppServices> {
  const [storage, device] = await Promise.all([openEncryptedStorage(), getDeviceInfo()]);
  return {
    firebase: connectFirebase(createAuthPersistence(storage)),
    storage,
    clock: Date,
    device,
    network,
    permissions: createPermissionService(storage),
    scanner,
    location,
    notifications,
    photoPicker,
    datePicker,
    documentPicker,
    share,
    brightness,
    haptics,
    links: { openUrl: url => Linking.openURL(url) },
    splash,
    crashReporter,
  };
}
