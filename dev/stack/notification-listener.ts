import { toEntity } from '@kinlatch/domain/collections';
import type { Dependencies } from '../../functions/src/dependencies';
import { deliverNotification } from '../../functions/src/notifications/deliver-notification';

/**
 * Stands in for the Firestore trigger, for which the Functions emulator would start a process for
 * each concurrent notification. Returns a function that stops the listener.
 */
export function startNotificationListener(dependencies: Dependencies): () => void {
  const logError = (error: unknown): void =>
    dependencies.logger.error('the notification listener failed', error);
  return dependencies.firestore
    .collectionGroup('notifications')
    .where('nextDeliveryAt', '>', 0)
    .onSnapshot(snapshot => {
      for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added')) {
        deliverNotification(dependencies, toEntity<'notifications'>(doc.data())).catch(logError);
      }
    }, logError);
}
