import type { RefusalDetails } from '../reason-codes';

/** A top-level, server-only document that Firestore's TTL policy deletes some time after `purgeAt`. */
export interface ExpiringRecord {
  id: string;
  purgeAt: number;
}

export interface SignInCode extends ExpiringRecord {
  codeHash: string;
  expiresAt: number;
  failedTries: number;
}

export interface RateLimitLog extends ExpiringRecord {
  timestamps: number[];
}

export type ActionOutcome =
  | { status: 'succeeded'; output: unknown }
  | { status: 'refused'; message: string; details: RefusalDetails };

/** The first outcome of a mutation, returned again when its `requestId` is repeated. */
export interface RequestReceipt extends ExpiringRecord {
  action: string;
  orgId: string | null;
  outcomeJson: string;
}
