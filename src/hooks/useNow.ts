import { getCalendarDate, SECOND_MS } from '@kinlatch/domain/time';
import { useEffect, useState } from 'react';
import { CLOCK_OFFSET_KEY } from '../services/storage/device-keys';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useStoredValue } from './useStoredValue';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

/** The time on the server's clock, refreshed every `intervalMs`. Event handlers call `getCorrectedTime` instead. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { clock } = useServices();
  const [offsetMs] = useStoredValue(CLOCK_OFFSET_KEY);
  const isAppActive = useIsAppActive();
  const [phoneTime, setPhoneTime] = useState(() => clock.now());
  useEffect(() => {
    // Refreshes at once only after a pause, so that mounting renders once.
    setPhoneTime(previous => (clock.now() - previous >= intervalMs ? clock.now() : previous));
    const timer = setInterval(() => setPhoneTime(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isAppActive]);
  return phoneTime + offsetMs;
}

/** The calendar date in the organisation's time zone. */
export function useToday(): string {
  return getCalendarDate(useNow(), useSession().organisation.timezone);
}
