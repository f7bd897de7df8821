import type { Clock } from '@kinlatch/domain/time';
import { signInWithCustomToken } from 'firebase/auth';
import type { AppServices } from '../../src/services/app-services';
import {
  type Account,
  ACCOUNT_KEY,
  HAS_SEEN_ONBOARDING_KEY,
} from '../../src/services/storage/device-keys';
import { DEVICE_SCOPE, writeStoredValue } from '../../src/services/storage/stored-values';
import { generateId } from '../../src/utils/generate-id';
import { createEmulatorClient } from './emulator-client';
import type { FakePhone } from './fake-phone';

export interface PhoneConnection {
  projectId: string;
  functionsUrl: string;
  /** Starts the app signed in as this account. */
  signIn?: Account & { customToken: string };
  showsOnboarding?: boolean;
}

/** Builds the services of a FakePhone that talks to an isolated backend. */
export async function connectPhone(
  phone: FakePhone,
  clock: Clock,
  { signIn, showsOnboarding, ...backend }: PhoneConnection,
): Promise<AppServices> {
  const firebase = createEmulatorClient({ ...backend, appName: generateId() });
  if (signIn) {
    const { customToken, ...account } = signIn;
    await signInWithCustomToken(firebase.auth, customToken);
    writeStoredValue(phone.storage, DEVICE_SCOPE, ACCOUNT_KEY, account);
  }
  if (!showsOnboarding) {
    writeStoredValue(phone.storage, DEVICE_SCOPE, HAS_SEEN_ONBOARDING_KEY, true);
  }
  return phone.createServices(firebase, clock);
}
