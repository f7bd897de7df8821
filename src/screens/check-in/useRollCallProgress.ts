import { HOUR_MS } from '@kinlatch/domain/time';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { getCorrectedTime } from '../../services/time/server-clock';
import { toggleItem } from '../../utils/toggle-item';

/** Marks lapse, so that a morning drill cannot show everyone as accounted for in an afternoon emergency. */
const IDLE_TIMEOUT_MS = HOUR_MS;

interface StoredProgress {
  startedAt: number;
  updatedAt: number;
  accountedIds: string[];
}

interface RollCallProgress {
  /** Undefined until the first participant is marked. */
  startedAt: number | undefined;
  accountedIds: Set<string>;
  toggleMark: (participantId: string) => void;
  clearMarks: () => void;
}

/** The marks live in the phone's storage, so a roll call needs no connection and survives a restart. */
export function useRollCallProgress(eventId: string): RollCallProgress {
  const services = useServices();
  const now = useNow();
  const [stored, setStored] = useStoredValue<StoredProgress | null>({
    name: `rollCall/${eventId}`,
    lifetime: 'cache',
    defaultValue: null,
  });
  const progress = stored && now - stored.updatedAt < IDLE_TIMEOUT_MS ? stored : undefined;
  return {
    startedAt: progress?.startedAt,
    accountedIds: new Set(progress?.accountedIds),
    toggleMark(participantId) {
      const updatedAt = getCorrectedTime(services);
      setStored({
        startedAt: progress?.startedAt ?? updatedAt,
        updatedAt,
        accountedIds: toggleItem(progress?.accountedIds ?? [], participantId),
      });
    },
    clearMarks: () => setStored(null),
  };
}
