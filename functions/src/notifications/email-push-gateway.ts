import { sortByKey } from '@kinlatch/domain/lists';
import { computeHash } from '../crypto';
import type { Dependencies, PushGateway } from '../dependencies';
import { runStoreTransaction } from '../store/document-store';
import { renderNotificationEmail } from './render-notification-email';

export const MAX_DEVICES_PER_MEMBER = 10;

/**
 * The PushGateway that needs no push vendor. It records devices and emails urgent notifications.
 * The others reach an open app through its inbox listener.
 */
export function createEmailPushGateway(
  dependencies: Omit<Dependencies, 'pushGateway'>,
): PushGateway {
  const { firestore, mailer, clock } = dependencies;
  return {
    register: (deviceId, { orgId, userId }) =>
      runStoreTransaction(firestore, orgId, async store => {
        // deviceId is client input and may contain a path separator.
        const id = `${userId}_${computeHash(deviceId)}`;
        const devices = await store.queryWithoutLock('devices', {
          where: [['userId', '==', userId]],
        });
        sortByKey(devices, ({ registeredAt }) => -registeredAt)
          .filter(other => other.id !== id)
          .slice(MAX_DEVICES_PER_MEMBER - 1)
          .forEach(evicted => store.delete('devices', evicted.id));
        store.set('devices', { id, orgId, userId, deviceId, registeredAt: clock.now() });
      }),

    async send(userId, notification) {
      const email =
        notification.isUrgent &&
        (await renderNotificationEmail(dependencies, userId, notification));
      if (email) {
        await mailer.send(email);
      }
    },
  };
}
