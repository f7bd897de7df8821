import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { listActiveGuardianUserIds } from '@kinlatch/domain/rules/collectors';
import { MINUTE_MS } from '@kinlatch/domain/time';
import type { ActionContext } from '../actions/context';
import { consumeRateLimit, type RateLimit } from '../actions/rate-limit';
import { recordAudit } from '../audit/record-audit';
import { getCheckedInRecord } from './attendance-records';
import { notifyGuardians } from './notify-guardians';

const GUARDIAN_REQUEST_LIMIT: RateLimit = {
  name: 'guardianRequests',
  windows: [{ maxCount: 5, durationMs: 10 * MINUTE_MS }],
};

/** Asks the guardians who have joined to come to a checked-in participant. */
export async function requestGuardian(
  context: ActionContext,
  { attendanceId, topic }: ParsedInput<'requestGuardian'>,
): Promise<ActionOutput<'requestGuardian'>> {
  const record = await getCheckedInRecord(context, attendanceId);
  const { eventName } = record.attendance;
  await consumeRateLimit(context, GUARDIAN_REQUEST_LIMIT, `${context.orgId}/${attendanceId}`);
  notifyGuardians(context, [record], {
    kind: 'alert',
    isUrgent: true,
    sender: { name: context.actorName, phone: null },
    getText: ({ t }, { names }) => ({
      title: t('attendance.guardianRequest.title', { names }),
      body: t('attendance.guardianRequest.body', {
        message: t(`attendance.guardianRequest.topics.${topic}`, { names }),
        actorName: context.actorName,
        eventName,
      }),
    }),
  });
  const notifiedCount = listActiveGuardianUserIds(record.contacts, context.today).length;
  recordAudit(context, {
    entityType: 'notification',
    entityId: attendanceId,
    entityName: getFullName(record.participant),
    participantIds: [record.participant.id],
    after: { eventName, recipientCount: notifiedCount },
  });
  return { notifiedCount };
}
