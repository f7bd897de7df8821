import { DAY_MS, HOUR_MS } from '@kinlatch/domain/time';
import type { RateLimit } from '../actions/rate-limit';
import { computeHmac } from '../crypto';
import type { Secrets } from '../dependencies';

/** Counted by address and not by code, so that requesting a new code grants no further guesses. */
export const SIGN_IN_FAILURE_LIMIT: RateLimit = {
  name: 'signInFailures',
  windows: [
    { maxCount: 10, durationMs: HOUR_MS },
    { maxCount: 20, durationMs: DAY_MS },
  ],
};

export function getSignInCodeId(secrets: Secrets, email: string): string {
  return computeHmac(secrets, 'sign-in-address', email).toString('hex');
}

export function hashSignInCode(secrets: Secrets, email: string, code: string): string {
  return computeHmac(secrets, 'sign-in-code', `${email}:${code}`).toString('hex');
}
