import type { PickupCredential } from '@kinlatch/domain/contracts/pickup-verification';
import type { PickupCode } from '@kinlatch/domain/entities/pickup';
import type { ActionContext } from '../actions/context';
import { computeHash, isSameHash } from '../crypto';
import type { DocumentStore } from '../store/document-store';
import { loadAttendanceRecords } from './attendance-records';
import { createPickupRefusal } from './pickup-refusal';

type TokenCredential = Extract<PickupCredential, { qrToken: string }>;

/** Lets the prefetch, the handler and each retry of the transaction share one query. */
const lookupsByCredential = new WeakMap<TokenCredential, Promise<PickupCode[]>>();

/** Takes no lock, so its result may be stale. */
export function queryCodesByToken(
  store: DocumentStore,
  credential: TokenCredential,
): Promise<PickupCode[]> {
  const lookup =
    lookupsByCredential.get(credential) ??
    store.queryWithoutLock('pickupCodes', {
      where: [['tokenHashes', 'array-contains', computeHash(credential.qrToken)]],
      limit: 1,
    });
  lookupsByCredential.set(credential, lookup);
  return lookup;
}

/** Returns the code whose current token is `credential.qrToken`, read by id inside the transaction. */
export async function findCodeByToken(
  { store }: ActionContext,
  credential: TokenCredential,
): Promise<PickupCode> {
  const [match] = await queryCodesByToken(store, credential);
  const [code] = await Promise.all([
    match && store.get('pickupCodes', match.id),
    // Shares the round trip. The caller then finds the records cached.
    loadAttendanceRecords(store, match?.attendanceIds ?? []),
  ]);
  if (!code) {
    throw createPickupRefusal('qrToken matches no code of the organisation', [], {
      reasonCode: 'not_authorised',
      cause: 'unknown_token',
    });
  }

  const tokenHash = computeHash(credential.qrToken);
  if (isSameHash(tokenHash, computeHash(code.qrToken))) {
    return code;
  }
  const endReason = code.tokenEndReasons[tokenHash] ?? 'replaced';
  const records = await loadAttendanceRecords(store, code.attendanceIds);
  throw createPickupRefusal(
    `qrToken is an earlier token of code ${code.id}, which ended as ${endReason}`,
    records.filter(({ attendance }) => attendance.status === 'checked_in'),
    {
      collectorName: code.collectorName,
      ...(endReason === 'used'
        ? { reasonCode: 'code_used' }
        : { reasonCode: 'not_authorised', cause: 'replaced' }),
    },
  );
}
