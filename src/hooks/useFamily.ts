import type { FamilyOverview } from '@kinlatch/domain/contracts/family';
import { getEventStatus } from '@kinlatch/domain/rules/event-schedule';
import { MINUTE_MS, SECOND_MS } from '@kinlatch/domain/time';
import { useMemo } from 'react';
import type { QueryState } from './query-state';
import { useActionQuery } from './useActionQuery';
import { useTodayEvents } from './useCurrentEvents';
import { useNow } from './useNow';
import { useRoster } from './useRoster';
import { useSession } from './useSession';

/** A pickup contact may not listen to attendances, so polling is their only source of changes. */
const PICKUP_CONTACT_POLLING_INTERVAL_MS = 15 * SECOND_MS;
/** For the few changes of a token that no listener observes. */
const GUARDIAN_POLLING_INTERVAL_MS = 2 * MINUTE_MS;

/** False for staff who are neither a guardian nor a pickup contact of any participant. */
export function useIsCollector(): boolean {
  const { userId, isStaff } = useSession();
  const contactsById = useRoster().data?.contactsById;
  return useMemo(
    () =>
      !isStaff ||
      Object.values(contactsById ?? {}).some(({ linkedUserIds }) => linkedUserIds.includes(userId)),
    [isStaff, contactsById, userId],
  );
}

/** The user's passes and the children that they may collect. Available offline. */
export function useFamily(pollingIntervalMs = 0): QueryState<FamilyOverview> {
  return useActionQuery('getPickupPasses', useIsCollector() ? {} : null, {
    storageName: 'family',
    pollingIntervalMs,
  });
}

/** Polls only while the user holds a pass, or is a pickup contact who could receive one. */
export function useFamilyPolling(): void {
  const { settings } = useSession().organisation;
  const { passes = [], children = [] } = useFamily().data ?? {};
  const events = useTodayEvents().data ?? [];
  const now = useNow();
  const isPickupContact = children.some(({ isGuardian }) => !isGuardian);
  const isEventOpen = events.some(event => getEventStatus(event, settings, now) === 'open');
  const intervalMs = isPickupContact
    ? PICKUP_CONTACT_POLLING_INTERVAL_MS
    : GUARDIAN_POLLING_INTERVAL_MS;
  useFamily(passes.length > 0 || (isPickupContact && isEventOpen) ? intervalMs : 0);
}
