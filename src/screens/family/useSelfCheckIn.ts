import type { CheckInResult } from '@kinlatch/domain/contracts/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { FamilyChild } from '@kinlatch/domain/entities/family';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useToast } from '../../components/feedback/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useArrivedEventIds, useCheckInEvents } from '../../hooks/useGeofence';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import type { RequestError } from '../../services/firebase/request-error';

export interface SelfCheckIn {
  checkInChildren: (event: OrgEvent, children: readonly FamilyChild[]) => Promise<void>;
  /** The events whose check-in is open now. */
  events: OrgEvent[];
  arrivedEventIds: string[];
  /** The children whose request is in flight. */
  pendingIds: string[];
  /** Why the latest request did not check a child in, by participant id. */
  errorsById: Record<string, RequestError>;
}

/** A duplicate is no failure here: another guardian or the station was first. */
function collectErrors(results: readonly CheckInResult[]): Record<string, RequestError> {
  return Object.fromEntries(
    results.flatMap(result =>
      result.status === 'refused' && result.reasonCode !== 'already_checked_in'
        ? [[result.participantId, { reasonCode: result.reasonCode }]]
        : [],
    ),
  );
}

export function useSelfCheckIn(): SelfCheckIn {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatList } = useFormatters();
  const showToast = useToast();
  const events = useCheckInEvents();
  const arrivedEventIds = useArrivedEventIds();
  const checkInRequest = useAction('checkInParticipants');
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const [errorsById, setErrorsById] = useState<SelfCheckIn['errorsById']>({});

  // The user leaves the screen to fix the cause, so a refusal is out of date on their return.
  useFocusEffect(useCallback(() => () => setErrorsById({}), []));

  /** A refusal takes precedence, since the card that explains it may be off screen. */
  function showResult(children: readonly FamilyChild[], errors: SelfCheckIn['errorsById']): void {
    const refused = children.filter(({ id }) => id in errors);
    const isError = refused.length > 0;
    const names = (isError ? refused : children).map(({ firstName }) => firstName);
    const parameters = { names: formatList(names), count: names.length };
    haptics.playFeedback(isError ? 'error' : 'success');
    showToast({
      message: t(isError ? 'family.checkIn.refused' : 'family.checkIn.done', parameters),
      isError,
    });
  }

  async function checkInChildren(event: OrgEvent, children: readonly FamilyChild[]): Promise<void> {
    const participantIds = children.map(({ id }) => id);
    const method = arrivedEventIds.includes(event.id) ? 'geofence' : 'manual';
    setErrorsById({});
    setPendingIds(ids => [...ids, ...participantIds]);
    const result = await checkInRequest.run({ eventId: event.id, participantIds, method });
    setPendingIds(ids => ids.filter(id => !participantIds.includes(id)));

    const errors = result.isSuccess
      ? collectErrors(result.output.results)
      : Object.fromEntries(participantIds.map(id => [id, result.error]));
    setErrorsById(earlierErrors => ({ ...earlierErrors, ...errors }));
    showResult(children, errors);
  }

  return { checkInChildren, events, arrivedEventIds, pendingIds, errorsById };
}
