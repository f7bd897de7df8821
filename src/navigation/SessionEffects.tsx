import { useConnectivitySync } from '../hooks/useConnectivitySync';
import { useFamilySync } from '../hooks/useFamilySync';
import { useStaffMembers } from '../hooks/useMemberships';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { useQueueSync } from '../hooks/useQueueSync';
import { useRosterSync } from '../hooks/useRoster';
import { useNotificationTaps } from './useNotificationTaps';

/** Background work that runs while an organisation is open. */
export function SessionEffects(): null {
  useConnectivitySync();
  useRosterSync();
  // Keeps the administrators' phone numbers on a volunteer's phone, for an offline override.
  useStaffMembers();
  useQueueSync();
  useFamilySync();
  useNotificationSync();
  useNotificationTaps();
  return null;
}
