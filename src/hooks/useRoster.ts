import type { Attendance } from '@kinlatch/domain/entities/attendance';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { ROSTER_COLLECTIONS } from '@kinlatch/domain/entities/roster';
import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  rosterChanged,
  rosterSyncFailed,
  rosterSyncRetried,
  selectAttendances,
  selectSortedParticipants,
} from '../redux/roster-slice';
import type { RootState } from '../redux/store';
import { CONNECTION_ERROR } from '../services/firebase/request-error';
import { clearStoredRoster } from '../services/roster/roster-storage';
import { syncRosterCollection } from '../services/roster/roster-sync';
import type { QueryState } from './query-state';
import { useCurrentEvents } from './useCurrentEvents';
import { useGroups } from './useGroups';
import { useIsOnline } from './useIsOnline';
import { useStaffMembers } from './useMemberships';
import { useScope } from './useScope';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Each field keeps its identity until its collection changes. */
export interface Roster {
  /** Sorted by name. Includes archived participants. */
  participants: Participant[];
  participantsById: Record<string, Participant>;
  contactsById: Record<string, ParticipantContacts>;
  /** Everyone who is checked in, and every attendance of events that ended within the last day or have not ended. */
  attendances: Attendance[];
  attendancesById: Record<string, Attendance>;
}

const selectRoster = createSelector(
  (state: RootState) => state.roster,
  (roster): Roster | undefined =>
    ROSTER_COLLECTIONS.every(name => roster[name].hasSynced)
      ? {
          participants: selectSortedParticipants(roster),
          participantsById: roster.participants.byId,
          contactsById: roster.participantContacts.byId,
          attendances: selectAttendances(roster),
          attendancesById: roster.attendances.byId,
        }
      : undefined,
);

/** The staff roster: live while online, and from the phone's storage otherwise. */
export function useRoster(): QueryState<Roster> {
  const dispatch = useDispatch();
  const data = useSelector(selectRoster);
  const hasSyncFailed = useSelector((state: RootState) => state.roster.hasSyncFailed);
  return {
    data,
    error: hasSyncFailed && !data ? CONNECTION_ERROR : undefined,
    retry: () => dispatch(rosterSyncRetried()),
  };
}

export function useRosterSync(): void {
  const services = useServices();
  const scope = useScope();
  const dispatch = useDispatch();
  const { isStaff } = useSession();
  const isOnline = useIsOnline();
  // Keeps these stored for offline use, even if no screen that needs them is opened while online.
  useGroups();
  useCurrentEvents();
  useStaffMembers();
  const retryCount = useSelector((state: RootState) => state.roster.retryCount);

  useEffect(() => {
    const subscriptions = (isStaff ? ROSTER_COLLECTIONS : []).map(name =>
      syncRosterCollection(services, scope, name, {
        onChanges: changes => dispatch(rosterChanged(changes)),
        onFailure: () => dispatch(rosterSyncFailed()),
      }),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [services, scope, dispatch, isStaff, isOnline, retryCount]);

  useEffect(() => {
    if (!isStaff) {
      clearStoredRoster(services.storage, scope);
    }
  }, [services, scope, isStaff]);
}
