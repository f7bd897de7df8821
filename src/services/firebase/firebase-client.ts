import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

export const REQUEST_TIMEOUT_MS = 12_000;

export type FunctionName = 'requestCode' | 'verifyCode' | 'executeAction';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  callFunction: (name: FunctionName, data: unknown, timeoutMs?: number) => Promise<unknown>;
}

export function createFirebaseClient(
  app: FirebaseApp,
  auth: Auth,
  functionsUrl: string,
): FirebaseClient {
  const functions = getFunctions(app);
  return {
    auth,
    firestore: initializeFirestore(app, { experimentalForceLongPolling: true }),
    // With React Native's URL class, httpsCallable would send requests to a relative URL.
    async callFunction(name, data, timeoutMs = REQUEST_TIMEOUT_MS) {
      const callable = httpsCallableFromURL(functions, `${functionsUrl}/${name}`, {
        timeout: timeoutMs,
      });
      return (await callable(data)).data;
    },
  };
}
