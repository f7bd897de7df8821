import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getDefaultStationEvent } from '@kinlatch/domain/rules/station';
import { useCallback } from 'react';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { StorageKey } from '../../services/storage/stored-values';
import { getCorrectedTime } from '../../services/time/server-clock';

const EVENT_CHOICE_KEY: StorageKey<{ eventId: string; chosenAt: number } | null> = {
  name: 'stationEventChoice',
  lifetime: 'cache',
  defaultValue: null,
};

/** The event that the station serves, and its setter. A choice survives a restart and lapses when its event ends. */
export function useStationEvent(
  events: readonly OrgEvent[],
): [OrgEvent | undefined, (eventId: string) => void] {
  const services = useServices();
  const { settings } = useSession().organisation;
  const now = useNow();
  const [choice, setChoice] = useStoredValue(EVENT_CHOICE_KEY);
  const chooseEvent = useCallback(
    (eventId: string) => setChoice({ eventId, chosenAt: getCorrectedTime(services) }),
    [services, setChoice],
  );
  const chosenEvent = events.find(
    ({ id, endsAt }) => id === choice?.eventId && (now <= endsAt || choice.chosenAt > endsAt),
  );
  return [chosenEvent ?? getDefaultStationEvent(events, settings, now), chooseEvent];
}
