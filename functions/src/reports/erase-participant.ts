import { EMPTY_VISIT } from '@kinlatch/domain/entities/attendance';
import { buildEmptyContacts } from '@kinlatch/domain/entities/contacts';
import { getMembershipId, isStaffRole } from '@kinlatch/domain/entities/membership';
import { buildParticipant } from '@kinlatch/domain/entities/participant';
import type { OrgContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import { listLinkedContacts } from '../contacts/update-linked-contacts';
import { getRetentionCutoff, isParticipantExpired } from './retention-queries';

const ATTENDANCE_PAGE_SIZE = 200;

/** Returns how many attendances it replaced with tombstones. */
async function eraseAttendancePage(
  { store, now }: OrgContext,
  participantId: string,
): Promise<number> {
  const attendances = await store.query('attendances', {
    where: [
      ['participantId', '==', participantId],
      ['deletedAt', '==', null],
    ],
    limit: ATTENDANCE_PAGE_SIZE,
  });
  for (const attendance of attendances) {
    store.set('attendances', {
      ...attendance,
      ...EMPTY_VISIT,
      status: 'no_show',
      groupIds: [],
      earlierVisits: [],
      deletedAt: now,
    });
    store.delete('eventSummaries', attendance.eventId);
  }
  return attendances.length;
}

/** The entries keep their actor, action and time until they expire. An empty object stands for an erased snapshot. */
async function redactAuditEntries({ store }: OrgContext, participantId: string): Promise<void> {
  const entries = await store.query('auditEntries', {
    where: [['participantIds', 'array-contains', participantId]],
  });
  for (const entry of entries) {
    store.set('auditEntries', {
      ...entry,
      entityName: '',
      before: entry.before && {},
      after: entry.after && {},
    });
  }
}

/** A pending invitation that exists only for this participant holds the name and email of one of their contacts. */
async function deleteUnusedInvitations(context: OrgContext, participantId: string): Promise<void> {
  const { store, orgId } = context;
  const contacts = await store.get('participantContacts', participantId);
  const memberships = await store.getMany(
    'memberships',
    (contacts?.linkedUserIds ?? []).map(userId => getMembershipId(orgId, userId)),
  );
  const invitations = memberships.filter(
    ({ status, role }) => status === 'invited' && !isStaffRole(role),
  );
  for (const { id, userId } of invitations) {
    if ((await listLinkedContacts(context, userId)).every(other => other.id === participantId)) {
      store.delete('memberships', id);
    }
  }
}

async function eraseProfile(context: OrgContext, id: string): Promise<void> {
  const { store, orgId, now } = context;
  const [photos, alerts, overrideRequests, notifications] = await Promise.all([
    store.query('photos', { where: [['subjectId', '==', id]] }),
    store.query('alerts', { where: [['participantId', '==', id]] }),
    store.query('overrideRequests', { where: [['participantId', '==', id]] }),
    store.query('notifications', { where: [['participantIds', 'array-contains', id]] }),
  ]);
  photos.forEach(photo => store.delete('photos', photo.id));
  alerts.forEach(alert => store.delete('alerts', alert.id));
  overrideRequests.forEach(request => store.delete('overrideRequests', request.id));
  notifications.forEach(notification => store.delete('notifications', notification.id));
  store.delete('medicalNotes', id);
  store.set('participantContacts', { ...buildEmptyContacts(orgId, id), deletedAt: now });
  store.set(
    'participants',
    buildParticipant({
      id,
      orgId,
      firstName: '',
      lastName: '',
      birthDate: '',
      createdAt: now,
      deletedAt: now,
    }),
  );
  // The entry outlives the participant, so it holds no name.
  recordAudit(context, { entityType: 'participant', entityId: id, entityName: '' });
}

/**
 * Erases one page of an expired participant's attendances, and everything else with the last page.
 * Roster documents become tombstones without personal data, so that staff phones drop their copies.
 * Expiry is checked in each transaction, because an administrator can restore the participant.
 */
export async function eraseParticipantPage(
  context: OrgContext,
  participantId: string,
): Promise<{ hasMore: boolean }> {
  const { store, organisation, now } = context;
  const cutoff = getRetentionCutoff(now, organisation.settings.retentionDays);
  const participant = await store.get('participants', participantId);
  if (!participant || !(await isParticipantExpired(store, participant, cutoff))) {
    return { hasMore: false };
  }
  const hasMore = (await eraseAttendancePage(context, participantId)) === ATTENDANCE_PAGE_SIZE;
  if (!hasMore) {
    await redactAuditEntries(context, participantId);
    await deleteUnusedInvitations(context, participantId);
    await eraseProfile(context, participantId);
  }
  return { hasMore };
}
