import type { UserNotification } from '@kinlatch/domain/entities/notification';
import type { Clock } from '@kinlatch/domain/time';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './mail/mailer';

export interface Secrets {
  /** Keys the HMACs of sign-in codes and pickup PINs. */
  codeKey: string;
  /** Base64 AES-256 keys by version. The highest version encrypts. */
  medicalNotesKeys: Record<number, string>;
}

export interface PushGateway {
  register: (deviceId: string, owner: { orgId: string; userId: string }) => Promise<void>;
  send: (userId: string, notification: UserNotification) => Promise<void>;
}

export interface Logger {
  error: (message: string, cause: unknown) => void;
}

/** Everything that differs between production, development and tests. Entry points supply it. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  mailer: Mailer;
  pushGateway: PushGateway;
  clock: Clock;
  secrets: Secrets;
  logger: Logger;
}
