import { useConnectivitySync } from '../hooks/useConnectivitySync';
import { useFamilySync } from '../hooks/useFamilySync';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { usePickupPhotoSync } from '../hooks/usePickupPhotoSync';
import { useQueueSync } from '../hooks/useQueueSync';
import { useRosterSync } from '../hooks/useRoster';
import { useNotificationTaps } from './useNotificationTaps';

/** Background work that runs while an organisation is open. */
export function SessionEffects(): null {
  useConnectivitySync();
  useRosterSync();
  useQueueSync();
  usePickupPhotoSync();
  useFamilySync();
  useNotificationSync();
  useNotificationTaps();
  return null;
}
