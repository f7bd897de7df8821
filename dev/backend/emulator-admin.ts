import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { Firestore } from 'firebase-admin/firestore';
import type { Secrets } from '../../functions/src/dependencies';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../settings';

export const DEV_SECRETS: Secrets = {
  codeKey: 'development-only-code-key-0123456789',
  medicalNotesKeys: { 1: Buffer.alloc(32, 'development').toString('base64') },
};

export function getEmulatorProjectUrl(projectId: string): string {
  return `http://${DEV_HOST}:${DEV_PORTS.firestore}/emulator/v1/projects/${projectId}`;
}

/** The Firestore emulator keeps a database for each `projectId`. The Auth emulator serves only the dev project. */
export function connectEmulatorAdmin(projectId: string): { auth: Auth; firestore: Firestore } {
  process.env.FIRESTORE_EMULATOR_HOST = `${DEV_HOST}:${DEV_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${DEV_HOST}:${DEV_PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GCLOUD_PROJECT = DEV_PROJECT_ID;
  const app =
    getApps().find(({ name }) => name === '[DEFAULT]') ??
    initializeApp({ projectId: DEV_PROJECT_ID });
  return { auth: getAuth(app), firestore: new Firestore({ projectId }) };
}
