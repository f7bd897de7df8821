import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getPickupCodeId, type PickupCode } from '@kinlatch/domain/entities/pickup';
import {
  type Collector,
  listAuthorisedCollectors,
  listCollectors,
  listUnrestrictedGuardians,
} from '@kinlatch/domain/rules/collectors';
import type { OrgContext } from '../actions/context';
import { getCollectorId } from './collector-id';
import { issueToken } from './issue-token';

export interface CollectorCode {
  collector: Collector;
  collectorId: string;
  isAuthorised: boolean;
  code: PickupCode | undefined;
}

/** Reads the event's code for each distinct collector on record. An authorised record represents a person who has several. */
export function loadCollectorCodes(
  context: OrgContext,
  eventId: string,
  contacts: ParticipantContacts,
): Promise<CollectorCode[]> {
  const authorised = listAuthorisedCollectors(contacts, context.today);
  const collectorsById = new Map<string, Collector>();
  for (const collector of [...authorised, ...listCollectors(contacts)]) {
    const collectorId = getCollectorId(contacts, collector);
    collectorsById.set(collectorId, collectorsById.get(collectorId) ?? collector);
  }
  return Promise.all(
    [...collectorsById].map(async ([collectorId, collector]) => ({
      collector,
      collectorId,
      isAuthorised: authorised.includes(collector),
      code: await context.store.get('pickupCodes', getPickupCodeId(eventId, collectorId)),
    })),
  );
}

/**
 * Adds a checked-in participant to the code of each authorised collector.
 * `replacesTokens` also renews the codes that already list the participant.
 */
export async function addToPickupCodes(
  context: OrgContext,
  event: OrgEvent,
  contacts: ParticipantContacts,
  { replacesTokens }: { replacesTokens: boolean },
): Promise<void> {
  const attendanceId = getAttendanceId(event.id, contacts.id);
  for (const { collector, collectorId, isAuthorised, code } of await loadCollectorCodes(
    context,
    event.id,
    contacts,
  )) {
    if (!isAuthorised) {
      continue;
    }
    const request = { event, collector, collectorId, previous: code };
    if (!code || code.usedAt !== null || code.attendanceIds.length === 0) {
      issueToken(context, { ...request, attendanceIds: [attendanceId] });
    } else if (!code.attendanceIds.includes(attendanceId)) {
      context.store.set('pickupCodes', {
        ...code,
        attendanceIds: [...code.attendanceIds, attendanceId],
      });
    } else if (replacesTokens) {
      issueToken(context, { ...request, attendanceIds: code.attendanceIds });
    }
  }
}

/** Removes a participant from the codes of the collectors in `contacts`, except those in `keptCollectorIds`. */
export async function removeFromPickupCodes(
  context: OrgContext,
  eventId: string,
  contacts: ParticipantContacts,
  keptCollectorIds: readonly string[] = [],
): Promise<void> {
  const attendanceId = getAttendanceId(eventId, contacts.id);
  for (const { collectorId, code } of await loadCollectorCodes(context, eventId, contacts)) {
    if (code?.attendanceIds.includes(attendanceId) && !keptCollectorIds.includes(collectorId)) {
      context.store.set('pickupCodes', {
        ...code,
        attendanceIds: code.attendanceIds.filter(id => id !== attendanceId),
      });
    }
  }
}

/** Brings the codes of a checked-in participant in line with a change of their contacts. */
export async function reconcilePickupCodes(
  context: OrgContext,
  event: OrgEvent,
  before: ParticipantContacts,
  after: ParticipantContacts,
): Promise<void> {
  const authorisedIds = listAuthorisedCollectors(after, context.today).map(collector =>
    getCollectorId(after, collector),
  );
  await removeFromPickupCodes(context, event.id, before, authorisedIds);

  // A guardian who lost access may have kept a copy of a pass that they shared.
  const remainingGuardians = listUnrestrictedGuardians(after, context.today);
  const hasLostGuardian = listUnrestrictedGuardians(before, context.today).some(
    guardian =>
      !remainingGuardians.some(
        ({ id, userId }) => id === guardian.id && (guardian.userId ?? userId) === userId,
      ),
  );
  await addToPickupCodes(context, event, after, { replacesTokens: hasLostGuardian });
}
