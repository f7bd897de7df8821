import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import Config from 'react-native-config';
import { createFirebaseClient, type FirebaseClient } from '../firebase/firebase-client';

function getRequiredSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} must be set in .env at build time`);
  }
  return value;
}

export function createProductionClient(persistence: Persistence): FirebaseClient {
  const functionsUrl = getRequiredSetting('FUNCTIONS_URL');
  if (!functionsUrl.startsWith('https://')) {
    throw new Error(`FUNCTIONS_URL must start with https://, received ${functionsUrl}`);
  }
  const app = initializeApp({
    apiKey: getRequiredSetting('FIREBASE_API_KEY'),
    projectId: getRequiredSetting('FIREBASE_PROJECT_ID'),
    appId: getRequiredSetting('FIREBASE_APP_ID'),
  });
  return createFirebaseClient(app, initializeAuth(app, { persistence }), functionsUrl);
}
