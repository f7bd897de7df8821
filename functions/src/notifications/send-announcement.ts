import { randomUUID } from 'node:crypto';
import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { Announcement } from '@kinlatch/domain/entities/notification';
import { DAY_MS } from '@kinlatch/domain/time';
import type { ActionContext } from '../actions/context';
import { consumeRateLimit, type RateLimit } from '../actions/rate-limit';
import { RefusalError } from '../actions/refusal-error';
import { recordAudit } from '../audit/record-audit';
import { createAnnouncementNotifications, distributeAnnouncement } from './announcement-batches';
import { listRecipientIds } from './list-recipient-ids';

const ANNOUNCEMENT_LIMIT: RateLimit = {
  name: 'announcements',
  windows: [{ maxCount: 30, durationMs: DAY_MS }],
};

export async function sendAnnouncement(
  context: ActionContext,
  input: ParsedInput<'sendAnnouncement'>,
): Promise<ActionOutput<'sendAnnouncement'>> {
  const { audience, title, body } = input;
  const isUrgent = input.isUrgent ?? false;
  const { displayName, phone, userId } = context.membership;
  await consumeRateLimit(context, ANNOUNCEMENT_LIMIT, context.orgId);
  const recipientIds = await listRecipientIds(context, audience);
  const recipientCount = recipientIds.length;
  if (recipientCount === 0) {
    throw new RefusalError(
      'no_recipients',
      `audience ${audience.kind} has no active member other than the sender`,
    );
  }

  const announcement: Announcement = {
    id: randomUUID(),
    title,
    body,
    isUrgent,
    sender: { name: displayName, phone: isUrgent ? phone : null },
  };
  distributeAnnouncement(context, announcement, recipientIds);
  createAnnouncementNotifications(context, announcement, { userIds: [userId], isSilent: true });
  recordAudit(context, {
    entityType: 'notification',
    entityId: announcement.id,
    entityName: title,
    after: { title, body, isUrgent, recipientCount },
  });
  return { recipientCount };
}
