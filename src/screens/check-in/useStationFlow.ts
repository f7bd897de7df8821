import {
  listArrivingEntries,
  listOverfullGroups,
  type RosterEntry,
} from '@kinlatch/domain/rules/station';
import { useEffect, useState } from 'react';
import { useToast } from '../../components/feedback/ToastProvider';
import type { Roster } from '../../hooks/useRoster';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import type { CheckInDraft } from './CheckInSheet';
import { type StationCommands, useCheckIn } from './useCheckIn';
import type { EventRoster } from './useEventRoster';
import { useStationParam } from './useStationParam';

/** A check-in can move another family under the finger, so the second tap of a double tap is ignored. */
const DOUBLE_TAP_MS = 500;

interface StationFlow extends Pick<StationCommands, 'getRefusal'> {
  query: string;
  changeQuery: (query: string) => void;
  /** The family on the confirmation sheet. */
  draft: CheckInDraft | null;
  openDraft: (family: RosterEntry[], selected: RosterEntry[]) => void;
  closeDraft: () => void;
  /** Checks `arriving` in at once, unless a medical flag, a full group or a refusal has to be seen first. */
  startCheckIn: (family: RosterEntry[], arriving: RosterEntry[]) => void;
  finishCheckIn: (entries: RosterEntry[]) => void;
  latestParticipantIds: string[];
  isIgnoringTaps: boolean;
}

function listIds(entries: readonly RosterEntry[]): string[] {
  return entries.map(({ id }) => id);
}

export function useStationFlow({ participants }: Roster, eventRoster: EventRoster): StationFlow {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const { getRefusal, submitCheckIn } = useCheckIn(eventRoster.event);
  const [query, setQuery] = useState('');
  const [draft, setDraft] = useState<CheckInDraft | null>(null);
  const [latestParticipantIds, setLatestParticipantIds] = useState<string[]>([]);
  const [isIgnoringTaps, setIsIgnoringTaps] = useState(false);

  useEffect(() => {
    const timer = isIgnoringTaps ? setTimeout(setIsIgnoringTaps, DOUBLE_TAP_MS, false) : undefined;
    return () => clearTimeout(timer);
  }, [isIgnoringTaps]);

  function changeQuery(text: string): void {
    setQuery(text);
    setIsIgnoringTaps(false);
  }

  function openDraft(family: RosterEntry[], selected: RosterEntry[]): void {
    if (selected.some(entry => getRefusal(entry) !== null)) {
      haptics.playFeedback('error');
    }
    setDraft({ participantIds: listIds(family), selectedIds: listIds(selected) });
  }

  function finishCheckIn(entries: RosterEntry[]): void {
    setLatestParticipantIds(listIds(submitCheckIn(entries)));
    setIsIgnoringTaps(true);
    setDraft(null);
    setQuery('');
  }

  function startCheckIn(family: RosterEntry[], arriving: RosterEntry[]): void {
    const arrivals = arriving.map(({ participant }) => participant);
    const needsConfirmation =
      arrivals.some(({ hasMedicalFlag }) => hasMedicalFlag) ||
      arriving.some(entry => getRefusal(entry) !== null) ||
      listOverfullGroups(arrivals, eventRoster).length > 0;
    if (needsConfirmation) {
      openDraft(family, arriving);
    } else {
      finishCheckIn(arriving);
    }
  }

  useStationParam('guardianUserId', guardianUserId => {
    const family = participants
      .filter(
        ({ archived, guardianUserIds }) => !archived && guardianUserIds.includes(guardianUserId),
      )
      .map(eventRoster.getEntry);
    if (family.length > 0) {
      openDraft(family, listArrivingEntries(family, eventRoster.event));
    } else {
      haptics.playFeedback('error');
      showToast({ message: t('checkIn.station.unknownFamily'), isError: true });
    }
  });

  return {
    query,
    changeQuery,
    draft,
    openDraft,
    closeDraft: () => setDraft(null),
    getRefusal,
    startCheckIn,
    finishCheckIn,
    latestParticipantIds,
    isIgnoringTaps,
  };
}
