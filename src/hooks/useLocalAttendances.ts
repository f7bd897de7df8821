import { useMemo } from 'react';
import { applyQueue, type OverlaySource } from '../services/queue/queue-overlay';
import { QUEUE_KEY } from '../services/queue/queue-storage';
import { useCurrentEvents } from './useCurrentEvents';
import { type Roster, useRoster } from './useRoster';
import { useSession } from './useSession';
import { useStoredValue } from './useStoredValue';

export type LocalAttendances = Pick<Roster, 'attendances' | 'attendancesById'>;

/** What the queue is applied to. Undefined until the roster has loaded. */
export function useOverlaySource(): OverlaySource | undefined {
  const { attendancesById, participantsById } = useRoster().data ?? {};
  const { data: events } = useCurrentEvents();
  const { membership: member } = useSession();
  return useMemo(
    () =>
      attendancesById &&
      participantsById && { attendancesById, participantsById, events: events ?? [], member },
    [attendancesById, participantsById, events, member],
  );
}

/**
 * The roster's attendances with this phone's queued check-ins, undos and overrides applied.
 * An unsent check-in has a null `syncedAt`. Both fields are empty until the roster has loaded.
 */
export function useLocalAttendances(): LocalAttendances {
  const source = useOverlaySource();
  const [items] = useStoredValue(QUEUE_KEY);
  return useMemo(() => {
    const attendancesById = source ? applyQueue(items, source) : {};
    return { attendancesById, attendances: Object.values(attendancesById) };
  }, [items, source]);
}
