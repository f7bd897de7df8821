import { DEFAULT_PREFERENCES } from '@kinlatch/domain/entities/user';
import { verifyCodeSchema } from '@kinlatch/domain/schemas/auth';
import { parseInput } from '../actions/parse-input';
import { checkRateLimit, consumeRateLimit } from '../actions/rate-limit';
import { RefusalError } from '../actions/refusal-error';
import { isSameHash } from '../crypto';
import type { Dependencies } from '../dependencies';
import { runStoreTransaction } from '../store/document-store';
import { getOrCreateUserId } from './get-or-create-user-id';
import { getSignInCodeId, hashSignInCode, SIGN_IN_FAILURE_LIMIT } from './sign-in-code';

const MAX_CODE_TRIES = 5;

/** Returns the refusal instead of throwing it, which would roll the try count back. */
function redeemCode(
  { firestore, secrets, clock }: Dependencies,
  email: string,
  code: string,
): Promise<RefusalError | null> {
  const now = clock.now();
  return runStoreTransaction(firestore, null, async store => {
    const [record] = await Promise.all([
      store.get('signInCodes', getSignInCodeId(secrets, email)),
      checkRateLimit({ store, now }, SIGN_IN_FAILURE_LIMIT, email),
    ]);
    if (!record || record.expiresAt <= now || record.failedTries >= MAX_CODE_TRIES) {
      return new RefusalError('sign_in_code_expired', 'the address has no valid sign-in code');
    }
    if (isSameHash(record.codeHash, hashSignInCode(secrets, email, code))) {
      store.delete('signInCodes', record.id);
      return null;
    }
    const failedTries = record.failedTries + 1;
    store.set('signInCodes', { ...record, failedTries });
    await consumeRateLimit({ store, now }, SIGN_IN_FAILURE_LIMIT, email);
    return failedTries < MAX_CODE_TRIES
      ? new RefusalError('sign_in_code_invalid', 'code does not match', {
          remainingTries: MAX_CODE_TRIES - failedTries,
        })
      : new RefusalError(
          'sign_in_code_expired',
          `code was invalidated after ${MAX_CODE_TRIES} tries`,
        );
  });
}

export async function verifyCode(
  dependencies: Dependencies,
  data: unknown,
): Promise<{ token: string }> {
  const { firestore, auth, clock } = dependencies;
  const { email, code, language } = parseInput(verifyCodeSchema, data);
  const refusal = await redeemCode(dependencies, email, code);
  if (refusal) {
    throw refusal;
  }
  const userId = await getOrCreateUserId(auth, email);
  await runStoreTransaction(firestore, null, async store => {
    if (!(await store.get('users', userId))) {
      const preferences = {
        ...DEFAULT_PREFERENCES,
        language: language ?? DEFAULT_PREFERENCES.language,
      };
      store.set('users', {
        id: userId,
        authSubject: userId,
        email,
        preferences,
        createdAt: clock.now(),
      });
    }
  });
  return { token: await auth.createCustomToken(userId) };
}
