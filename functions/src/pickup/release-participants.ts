import type { ParsedInput } from '@kinlatch/domain/actions';
import { removeDuplicates } from '@kinlatch/domain/lists';
import type { ActionContext } from '../actions/context';
import { notifyGuardians } from '../attendance/notify-guardians';
import type { DocumentStore } from '../store/document-store';
import { loadAttendanceRecords } from './attendance-records';
import {
  assertNoneDenied,
  type AuthorisedRecord,
  authorisePickup,
  type PickupAuthorisation,
  prefetchCredential,
} from './authorise-pickup';
import { endVisits, prefetchRelease } from './end-visits';
import {
  type AttendanceRecord,
  createPickupRefusal,
  createReleasedRefusal,
} from './pickup-refusal';

type Input = ParsedInput<'releaseParticipants'>;

/** Matches by participant, because one who is at two events leaves both with the code of either. */
async function selectParticipant(
  { store, today }: ActionContext,
  { code, allowed, denied }: PickupAuthorisation,
  attendanceId: string,
): Promise<AuthorisedRecord> {
  const [requested] = await loadAttendanceRecords(store, [attendanceId]);
  if (requested?.attendance.status === 'checked_out') {
    throw createReleasedRefusal('already_released', [requested]);
  }
  const isRequested = ({ participant }: AttendanceRecord): boolean =>
    requested?.attendance.status === 'checked_in' && participant.id === requested.participant.id;

  assertNoneDenied(code, denied.filter(isRequested), today);
  const allowedRecord = allowed.find(isRequested);
  if (!allowedRecord) {
    throw createPickupRefusal(`code ${code.id} does not cover attendance ${attendanceId}`, [], {
      reasonCode: 'not_authorised',
      cause: 'not_covered',
      collectorName: code.collectorName,
    });
  }
  return allowedRecord;
}

/** Releases all of `attendanceIds` or none. */
export async function releaseParticipants(
  context: ActionContext,
  { credential, attendanceIds }: Input,
): Promise<void> {
  const { store, now } = context;
  const authorisation = await authorisePickup(context, credential);
  const { code, allowed } = authorisation;
  const selected = removeDuplicates(
    await Promise.all(attendanceIds.map(id => selectParticipant(context, authorisation, id))),
  );

  const method = 'pin' in credential ? 'pin' : 'qr';
  for (const record of selected) {
    await endVisits(context, record, { releasedAt: now, method, collector: record.collector });
  }
  store.set('pickupCodes', {
    ...code,
    releaseCount: code.releaseCount + selected.length,
    usedAt: selected.length === allowed.length ? now : null,
  });

  const [{ collector, attendance }] = allowed;
  notifyGuardians(context, selected, {
    kind: 'pickup',
    getText: ({ t, formatInstant }, subject) => ({
      title: t('pickup.released.title', subject),
      body: t('pickup.released.body', {
        collectorName: collector.name,
        eventName: attendance.eventName,
        time: formatInstant(now, 'time'),
      }),
    }),
  });
}

releaseParticipants.prefetch = (store: DocumentStore, input: Input): Promise<unknown> =>
  Promise.all([
    prefetchCredential(store, input.credential),
    ...input.attendanceIds.map(id => prefetchRelease(store, id)),
  ]);
