import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { buildExpiryQuery, getRetentionCutoff, listExpiredParticipants } from './retention-queries';

/** Counts what the retention job would delete now if `retentionDays` were the setting. */
export async function previewRetention(
  { dependencies: { firestore }, store, orgId, now }: ActionContext,
  { retentionDays }: ParsedInput<'previewRetention'>,
): Promise<ActionOutput<'previewRetention'>> {
  const scope = { firestore, orgId, cutoff: getRetentionCutoff(now, retentionDays) };
  const [participants, auditEntries, notifications] = await Promise.all([
    listExpiredParticipants(store, scope.cutoff),
    buildExpiryQuery(scope, 'auditEntries', 'at').count().get(),
    buildExpiryQuery(scope, 'notifications', 'sentAt').count().get(),
  ]);
  return {
    participantCount: participants.length,
    auditEntryCount: auditEntries.data().count,
    notificationCount: notifications.data().count,
  };
}
