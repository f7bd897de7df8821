import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { useStoredValue } from '../hooks/useStoredValue';
import { useOpenTarget } from '../screens/inbox/useOpenTarget';
import { selectOrganisation } from '../services/auth/sign-in';
import type { NotificationTarget } from '../services/device/notification-service';
import { markTargetAsRead } from '../services/notifications/read-marks';
import { type StorageKey, writeStoredValue } from '../services/storage/stored-values';

const TAPPED_TARGET_KEY: StorageKey<NotificationTarget | null> = {
  name: 'tappedNotificationTarget',
  lifetime: 'cache',
  defaultValue: null,
};

/**
 * Opens the target of a tapped system notification. The target passes through its organisation's
 * storage, so that it survives the remount when the tap switches organisation.
 */
export function useNotificationTaps(): void {
  const services = useServices();
  const { userId, orgId } = useSession();
  const [tappedTarget, setTappedTarget] = useStoredValue(TAPPED_TARGET_KEY);
  const openTarget = useEffectEvent(useOpenTarget());

  useEffect(
    () =>
      services.notifications.subscribeToTaps(target => {
        const targetScope = { userId, orgId: target.orgId };
        writeStoredValue(services.storage, targetScope, TAPPED_TARGET_KEY, target);
        if (target.orgId !== orgId) {
          selectOrganisation(services, target.orgId);
        }
      }),
    [services, userId, orgId],
  );

  useEffect(() => {
    if (tappedTarget) {
      setTappedTarget(null);
      void markTargetAsRead(services, userId, tappedTarget);
      void openTarget(tappedTarget);
    }
  }, [services, userId, tappedTarget, setTappedTarget]);
}
