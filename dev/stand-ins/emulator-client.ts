import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '../../src/services/firebase/firebase-client';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID, getEmulatedFunctionsUrl } from '../settings';

export interface EmulatorClientOptions {
  appName?: string;
  host?: string;
  projectId?: string;
  functionsUrl?: string;
  persistence?: Persistence;
}

/** The real Firebase SDK, connected to the emulators. */
export function createEmulatorClient({
  appName,
  host = DEV_HOST,
  projectId = DEV_PROJECT_ID,
  functionsUrl = getEmulatedFunctionsUrl(host),
  persistence,
}: EmulatorClientOptions): FirebaseClient {
  const app = initializeApp({ projectId, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  const client = createFirebaseClient(app, auth, functionsUrl);
  connectFirestoreEmulator(client.firestore, host, DEV_PORTS.firestore);
  return client;
}
