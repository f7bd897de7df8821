import type {
  PickupCredential,
  PickupRefusal,
} from '@kinlatch/domain/contracts/pickup-verification';
import { parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { PickupCode } from '@kinlatch/domain/entities/pickup';
import {
  type Collector,
  getCollectorDenial,
  isPickupContact,
  listAuthorisedCollectors,
} from '@kinlatch/domain/rules/collectors';
import { getCodeStatus } from '@kinlatch/domain/rules/pickup-codes';
import { isSameName } from '@kinlatch/domain/text';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { hasParticipantAccess } from '../contacts/participant-access';
import { findCollector } from '../pickup-codes/collector-id';
import type { DocumentStore } from '../store/document-store';
import { loadAttendanceRecords } from './attendance-records';
import { findCodeByPin } from './find-code-by-pin';
import { findCodeByToken, queryCodesByToken } from './find-code-by-token';
import {
  type AttendanceRecord,
  createPickupRefusal,
  createReleasedRefusal,
} from './pickup-refusal';

export interface AuthorisedRecord extends AttendanceRecord {
  collector: Collector;
}

export interface PickupAuthorisation {
  code: PickupCode;
  /** Checked in, and allowed to leave with the code's collector. */
  allowed: [AuthorisedRecord, ...AuthorisedRecord[]];
  /** Checked in, and not allowed to. */
  denied: AttendanceRecord[];
}

function describeDenial(
  code: PickupCode,
  { contacts }: AttendanceRecord,
  today: string,
): Pick<PickupRefusal, 'cause' | 'validityDate'> {
  const collector = findCollector(contacts, code.collectorId, today)?.collector;
  const cause = collector && getCollectorDenial(contacts, collector, today);
  if (!collector || !cause) {
    // A change of phone or guardians gives the same person a new collectorId, and so a new code.
    const hasNewCode = listAuthorisedCollectors(contacts, today).some(({ name }) =>
      isSameName(name, code.collectorName),
    );
    return { cause: hasNewCode ? 'replaced' : 'revoked' };
  }
  if (!isPickupContact(collector)) {
    return { cause };
  }
  return {
    cause,
    validityDate: cause === 'not_yet_valid' ? collector.validFrom : collector.validTo,
  };
}

/** Refuses unless `denied` is empty. The refusal names all of them, with the cause for the first. */
export function assertNoneDenied(
  code: PickupCode,
  denied: readonly AttendanceRecord[],
  today: string,
): void {
  const [record] = denied;
  if (record) {
    throw createPickupRefusal(
      `the collector of code ${code.id} may not collect participant ${record.participant.id}`,
      denied,
      {
        reasonCode: 'not_authorised',
        collectorName: code.collectorName,
        ...describeDenial(code, record, today),
      },
    );
  }
}

function listAuthorisedRecords(
  code: PickupCode,
  records: readonly AttendanceRecord[],
  today: string,
): AuthorisedRecord[] {
  return records.flatMap(record => {
    const entry = findCollector(record.contacts, code.collectorId, today);
    return entry?.isAuthorised && code.attendanceIds.includes(record.attendance.id)
      ? [{ ...record, collector: entry.collector }]
      : [];
  });
}

/** Every check of a credential, against the contacts as they are now. Verification and release both run it. */
export async function authorisePickup(
  context: ActionContext,
  credential: PickupCredential,
): Promise<PickupAuthorisation> {
  const { store, now, today } = context;
  const code = await ('pin' in credential
    ? findCodeByPin(context, credential)
    : findCodeByToken(context, credential));
  const records = await loadAttendanceRecords(store, [
    ...code.attendanceIds,
    ...code.revokedAttendanceIds,
  ]);
  if (records.some(({ contacts }) => !hasParticipantAccess(context, contacts, ['staff']))) {
    throw new RefusalError(
      'forbidden',
      `user ${context.userId} is restricted from a participant of code ${code.id}`,
    );
  }

  const status = getCodeStatus(code, now);
  if (status === 'used') {
    throw createReleasedRefusal('code_used', records);
  }
  const present = records.filter(({ attendance }) => attendance.status === 'checked_in');
  const allowed = listAuthorisedRecords(code, present, today);
  const denied = present.filter(({ attendance }) =>
    allowed.every(record => record.attendance !== attendance),
  );

  if ('pin' in credential) {
    const { participantId } = parseAttendanceId(credential.attendanceId);
    const deniedChoices = denied.filter(({ participant }) => participant.id === participantId);
    assertNoneDenied(code, deniedChoices, today);
  }
  const { collectorName } = code;
  const [first, ...others] = allowed;
  if (!first) {
    assertNoneDenied(code, denied, today);
    throw records.some(({ attendance }) => attendance.status === 'checked_out')
      ? createReleasedRefusal('already_released', records)
      : createPickupRefusal(`code ${code.id} covers no attendance`, [], {
          reasonCode: 'not_authorised',
          cause: 'not_covered',
          collectorName,
        });
  }
  if (status !== 'active') {
    throw createPickupRefusal(`code ${code.id} is ${status}`, allowed, {
      reasonCode: `code_${status}`,
      collectorName,
    });
  }
  return { code, allowed: [first, ...others], denied };
}

/** Starts the first reads of `authorisePickup`, so that they overlap the membership check. */
export function prefetchCredential(
  store: DocumentStore,
  credential: PickupCredential,
): Promise<unknown> {
  return 'pin' in credential
    ? Promise.all([
        loadAttendanceRecords(store, [credential.attendanceId]),
        store.get('presences', parseAttendanceId(credential.attendanceId).participantId),
      ])
    : queryCodesByToken(store, credential);
}
