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

const SHORT_POLLING_INTERVAL_MS = 15 * SECOND_MS;
const LONG_POLLING_INTERVAL_MS = 2 * MINUTE_MS;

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

/**
 * Polls while the user holds a pass or could receive one. A pickup contact may not listen to
 * attendances, so they poll often while they hold one. For a guardian, polling only covers a
 * reload that failed. Nothing polls in the background.
 */
export function useFamilyPolling(): void {
  const { settings } = useSession().organisation;
  const { passes = [], children = [] } = useFamily().data ?? {};
  const events = useTodayEvents().data ?? [];
  const now = useNow();
  const isEventOpen = events.some(event => getEventStatus(event, settings, now) === 'open');
  const intervalMs =
    passes.length > 0 && children.some(({ isGuardian }) => !isGuardian)
      ? SHORT_POLLING_INTERVAL_MS
      : LONG_POLLING_INTERVAL_MS;
  useFamily(passes.length > 0 || isEventOpen ? intervalMs : 0);
}
