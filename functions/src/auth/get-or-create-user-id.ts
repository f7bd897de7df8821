import type { Auth } from 'firebase-admin/auth';

function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** Returns the Auth uid of `email`, creating the account if there is none. Safe to repeat and to run concurrently. */
export async function getOrCreateUserId(auth: Auth, email: string): Promise<string> {
  const [existing] = (await auth.getUsers([{ email }])).users;
  if (existing) {
    return existing.uid;
  }
  try {
    return (await auth.createUser({ email })).uid;
  } catch (error) {
    if (hasErrorCode(error, 'auth/email-already-exists')) {
      return (await auth.getUserByEmail(email)).uid;
    }
    throw error;
  }
}
