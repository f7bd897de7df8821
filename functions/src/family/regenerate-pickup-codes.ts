import type { ParsedInput } from '@kinlatch/domain/actions';
import { parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { PickupCode } from '@kinlatch/domain/entities/pickup';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { isPickupContact } from '@kinlatch/domain/rules/collectors';
import { getCodeStatus } from '@kinlatch/domain/rules/pickup-codes';
import { HOUR_MS } from '@kinlatch/domain/time';
import type { ActionContext } from '../actions/context';
import { consumeRateLimit, type RateLimit } from '../actions/rate-limit';
import { resolveAlert } from '../alerts/alerts';
import { recordAudit } from '../audit/record-audit';
import { hasParticipantAccess } from '../contacts/participant-access';
import { createNotifications } from '../notifications/create-notifications';
import { addToPickupCodes, type CollectorCode } from '../pickup-codes/code-coverage';
import { issueToken } from '../pickup-codes/issue-token';
import { type CodeEntry, loadAttendanceCodes, loadCodeEntries } from './load-pass';
import { getOpenAttendance, getUnjoinedGuardianCodes } from './open-attendance';

const REGENERATION_LIMIT: RateLimit = {
  name: 'regenerations',
  windows: [{ maxCount: 3, durationMs: HOUR_MS }],
};

/** The checked-in participants on a guardian's code, without those whom they collect only as a pickup contact. */
async function listOwnOpenEntries(context: ActionContext, code: PickupCode): Promise<CodeEntry[]> {
  return (await loadCodeEntries(context, code)).filter(
    ({ attendance, collector }) =>
      attendance.status === 'checked_in' && collector && !isPickupContact(collector),
  );
}

function replaceCode(
  context: ActionContext,
  event: OrgEvent,
  attendanceId: string,
  { collector, collectorId, code: previous }: CollectorCode,
): PickupCode {
  const { participantId } = parseAttendanceId(attendanceId);
  const attendanceIds = removeDuplicates([...(previous?.attendanceIds ?? []), attendanceId]);
  const code = issueToken(context, { event, collector, collectorId, attendanceIds, previous });
  recordAudit(context, {
    entityType: 'pickupCode',
    entityId: code.id,
    entityName: collector.name,
    participantIds: [participantId],
    before: previous && {
      eventName: event.name,
      expiresAt: previous.expiresAt,
      lockedAt: previous.lockedAt,
    },
    after: { eventName: event.name, expiresAt: code.expiresAt, lockedAt: code.lockedAt },
  });
  if (collector.memberStatus === 'active' && collectorId !== context.userId) {
    createNotifications(context, {
      userIds: [collectorId],
      kind: 'pickup',
      refType: 'participant',
      refId: participantId,
      getText: ({ t }) => ({
        title: t('family.passReplaced.title'),
        body: t('family.passReplaced.body', { eventName: event.name }),
      }),
    });
  }
  return code;
}

/** Leaves every authorised collector of one participant with a usable code. */
async function restoreCodes(
  context: ActionContext,
  event: OrgEvent,
  { attendance, contacts }: CodeEntry,
): Promise<void> {
  const unusableCodes = (await loadAttendanceCodes(context, attendance)).filter(
    ({ isAuthorised, code }) =>
      isAuthorised && code && getCodeStatus(code, context.now) !== 'active',
  );
  unusableCodes.forEach(unusable => replaceCode(context, event, attendance.id, unusable));
  // An overdue participant can have a collector whose validity began after the first codes expired.
  await addToPickupCodes(context, event, contacts, { replacesTokens: false });
  await resolveAlert(context, 'locked_code', attendance.id, 'regenerated');
}

/**
 * Replaces the guardian's own code, and every locked or expired code for their children at the
 * event. An administrator acts for the guardians who have not joined.
 */
export async function regeneratePickupCodes(
  context: ActionContext,
  { attendanceId, isAtDesk }: ParsedInput<'regeneratePickupCodes'>,
): Promise<void> {
  const { store, orgId, userId } = context;
  const { attendance, contacts } = await getOpenAttendance(
    context,
    attendanceId,
    isAtDesk ? ['admin'] : ['guardian', 'admin'],
  );
  const event = await store.getOrRefuse('events', attendance.eventId);
  const guardianCodes =
    !isAtDesk && hasParticipantAccess(context, contacts, ['guardian'])
      ? (await loadAttendanceCodes(context, attendance)).filter(item => item.collectorId === userId)
      : await getUnjoinedGuardianCodes(context, attendance);

  for (const guardianCode of guardianCodes) {
    await consumeRateLimit(context, REGENERATION_LIMIT, `${orgId}:${guardianCode.collectorId}`);
    const code = replaceCode(context, event, attendanceId, guardianCode);
    for (const entry of await listOwnOpenEntries(context, code)) {
      await restoreCodes(context, event, entry);
    }
  }
}
