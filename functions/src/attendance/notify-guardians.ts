import type { NotificationText } from '@kinlatch/domain/entities/notification';
import { groupByKey } from '@kinlatch/domain/lists';
import { listActiveGuardianUserIds } from '@kinlatch/domain/rules/collectors';
import type { OrgContext } from '../actions/context';
import type { ParticipantRecord } from '../contacts/participant-access';
import type { Localiser } from '../i18n/localiser';
import {
  createNotifications,
  type NotificationRequest,
} from '../notifications/create-notifications';

interface GuardianNotification extends Pick<NotificationRequest, 'kind' | 'isUrgent' | 'sender'> {
  /** Leaves out the caller, for a change that they made themselves. */
  excludesCaller?: boolean;
  getText: (localiser: Localiser, subject: { names: string; count: number }) => NotificationText;
}

/** Sends each guardian one notification that names only their own participants among `records`. */
export function notifyGuardians(
  context: OrgContext,
  records: readonly ParticipantRecord[],
  { getText, excludesCaller = false, ...options }: GuardianNotification,
): void {
  const links = records
    .flatMap(({ participant, contacts }) =>
      listActiveGuardianUserIds(contacts, context.today).map(userId => ({ userId, participant })),
    )
    .filter(({ userId }) => !excludesCaller || userId !== context.userId);
  for (const [userId, ownLinks] of groupByKey(links, link => link.userId)) {
    const firstNames = ownLinks.map(({ participant }) => participant.firstName);
    const participantIds = ownLinks.map(({ participant }) => participant.id);
    createNotifications(context, {
      ...options,
      userIds: [userId],
      refType: 'participant',
      refId: participantIds[0] ?? '',
      participantIds,
      getText: localiser =>
        getText(localiser, { names: localiser.formatList(firstNames), count: firstNames.length }),
    });
  }
}
