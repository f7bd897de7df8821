import {
  type CheckInReasonCode,
  MAX_CHECK_IN_PARTICIPANTS,
} from '@kinlatch/domain/contracts/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import { getCheckInRefusal } from '@kinlatch/domain/rules/check-in';
import { isRestricted } from '@kinlatch/domain/rules/collectors';
import type { RosterEntry } from '@kinlatch/domain/rules/station';
import { useToast } from '../../components/feedback/ToastProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { type TextKey, useTranslation } from '../../i18n/use-translation';
import { getCorrectedTime } from '../../services/time/server-clock';
import { listFirstNames } from './family-names';
import { useUndoCheckIn } from './useUndoCheckIn';

export interface StationCommands {
  getRefusal: (entry: RosterEntry) => CheckInReasonCode | null;
  /** Queues the entries that the rules allow, shows the result and returns those entries. It never waits for the server. */
  submitCheckIn: (entries: readonly RosterEntry[]) => RosterEntry[];
}

export function useCheckIn(event: OrgEvent): StationCommands {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const services = useServices();
  const { organisation, membership } = useSession();
  const today = useToday();
  const queue = useOfflineQueue();
  const undoCheckIn = useUndoCheckIn(event.id);
  const showToast = useToast();

  function getRefusalAt(entry: RosterEntry, checkedInAt: number): CheckInReasonCode | null {
    const member = { ...membership, name: membership.displayName };
    return entry.contacts && isRestricted(entry.contacts, member, today)
      ? 'forbidden'
      : getCheckInRefusal({ ...entry, event, settings: organisation.settings, checkedInAt });
  }

  function describeEntries(key: TextKey, entries: readonly RosterEntry[]): string[] {
    const parameters = { names: formatList(listFirstNames(entries)), count: entries.length };
    return entries.length > 0 ? [t(key, parameters)] : [];
  }

  function submitCheckIn(entries: readonly RosterEntry[]): RosterEntry[] {
    const deviceCheckedInAt = getCorrectedTime(services);
    const admitted = entries.filter(entry => getRefusalAt(entry, deviceCheckedInAt) === null);
    const refused = entries.filter(entry => !admitted.includes(entry));
    for (const chunk of splitIntoChunks(admitted, MAX_CHECK_IN_PARTICIPANTS)) {
      const participantIds = chunk.map(({ id }) => id);
      queue.enqueue('checkInParticipants', {
        eventId: event.id,
        participantIds,
        deviceCheckedInAt,
      });
    }
    const undoAction = { label: t('checkIn.result.undo'), onPress: () => undoCheckIn(admitted) };
    services.haptics.playFeedback(refused.length > 0 ? 'error' : 'success');
    showToast({
      message: [
        ...describeEntries('checkIn.result.notCheckedIn', refused),
        ...describeEntries('checkIn.result.checkedIn', admitted),
      ].join('. '),
      isError: refused.length > 0,
      action: admitted.length > 0 ? undoAction : undefined,
    });
    return admitted;
  }

  return { getRefusal: entry => getRefusalAt(entry, getCorrectedTime(services)), submitCheckIn };
}
