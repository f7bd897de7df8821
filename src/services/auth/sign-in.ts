import type { Language } from '@kinlatch/domain/entities/user';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { AppServices } from '../app-services';
import type { Unsubscribe } from '../device/device-services';
import { ACCOUNT_KEY } from '../storage/device-keys';
import {
  clearCachedValues,
  DEVICE_SCOPE,
  readStoredValue,
  writeStoredValue,
} from '../storage/stored-values';

export interface CodeRequest {
  email: string;
  language: Language;
}

export async function requestSignInCode(
  { firebase }: AppServices,
  request: CodeRequest,
): Promise<void> {
  await firebase.callFunction('requestCode', request);
}

export async function signInWithCode(
  { firebase, storage }: AppServices,
  request: CodeRequest & { code: string },
): Promise<void> {
  const { token } = (await firebase.callFunction('verifyCode', request)) as { token: string };
  const { user } = await signInWithCustomToken(firebase.auth, token);
  writeStoredValue(storage, DEVICE_SCOPE, ACCOUNT_KEY, {
    userId: user.uid,
    email: request.email,
    orgId: null,
  });
}

/** The one way to end a sign-in. Unsent queue items are durable, so they stay for that user's next sign-in. */
export async function endSignIn({ firebase, storage, notifications }: AppServices): Promise<void> {
  const account = readStoredValue(storage, DEVICE_SCOPE, ACCOUNT_KEY);
  writeStoredValue(storage, DEVICE_SCOPE, ACCOUNT_KEY, null);
  if (account) {
    clearCachedValues(storage, { userId: account.userId, orgId: null });
  }
  await Promise.all([signOut(firebase.auth), notifications.replaceScheduled([])]);
}

/** Ends the sign-in when Firebase Auth no longer has the stored account's user. */
export function watchSignIn(services: AppServices): Unsubscribe {
  return onAuthStateChanged(services.firebase.auth, user => {
    const account = readStoredValue(services.storage, DEVICE_SCOPE, ACCOUNT_KEY);
    if (account && account.userId !== user?.uid) {
      endSignIn(services).catch(services.crashReporter.reportError);
    }
  });
}

export function selectOrganisation(
  { storage }: Pick<AppServices, 'storage'>,
  orgId: string | null,
): void {
  const account = readStoredValue(storage, DEVICE_SCOPE, ACCOUNT_KEY);
  writeStoredValue(storage, DEVICE_SCOPE, ACCOUNT_KEY, account && { ...account, orgId });
}
