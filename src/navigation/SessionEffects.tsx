import { useConnectivitySync } from '../hooks/useConnectivitySync';
import { useFamilySync } from '../hooks/useFamilySync';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { useQueueSync } from '../hooks/useQueueSync';
import { useRosterSync } from '../hooks/useRoster';

/** Background work that runs while an organisation is open. */
export function SessionEffects(): null {
  useConnectivitySync();
  useRosterSync();
  useQueueSync();
  useFamilySync();
  useNotificationSync();
  return null;
}
