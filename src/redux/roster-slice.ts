import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import type { RosterCollection } from '@kinlatch/domain/entities/roster';
import { sortByKey } from '@kinlatch/domain/lists';
import { normaliseText } from '@kinlatch/domain/text';
import { createAction, createSelector, type UnknownAction, weakMapMemoize } from '@reduxjs/toolkit';
import type { RosterChanges, RosterTable } from '../services/roster/roster-storage';

export type RosterState = { [Name in RosterCollection]: RosterTable<Name> } & {
  hasSyncFailed: boolean;
  retryCount: number;
};

const EMPTY_TABLE = { byId: {}, hasSynced: false };

const INITIAL_STATE: RosterState = {
  participants: EMPTY_TABLE,
  participantContacts: EMPTY_TABLE,
  attendances: EMPTY_TABLE,
  hasSyncFailed: false,
  retryCount: 0,
};

export const rosterChanged = createAction<RosterChanges>('roster/changed');
export const rosterSyncFailed = createAction('roster/syncFailed');
export const rosterSyncRetried = createAction('roster/syncRetried');

function applyChanges(
  state: RosterState,
  { name, entities, removedIds, replacesAll }: RosterChanges,
): RosterState {
  if (!replacesAll && entities.length + removedIds.length === 0) {
    return state;
  }
  const byId: RosterTable<RosterCollection>['byId'] = replacesAll ? {} : { ...state[name].byId };
  removedIds.forEach(id => delete byId[id]);
  entities.forEach(entity => (byId[entity.id] = entity));
  return { ...state, [name]: { byId, hasSynced: true }, hasSyncFailed: false };
}

/** A plain reducer: Immer would proxy and freeze thousands of documents on each download. */
export function rosterReducer(state = INITIAL_STATE, action: UnknownAction): RosterState {
  if (rosterChanged.match(action)) {
    return applyChanges(state, action.payload);
  }
  if (rosterSyncRetried.match(action)) {
    return { ...state, hasSyncFailed: false, retryCount: state.retryCount + 1 };
  }
  return rosterSyncFailed.match(action) && !state.hasSyncFailed
    ? { ...state, hasSyncFailed: true }
    : state;
}

// A participant keeps its identity until it changes, so a new sort normalises only the changed names.
const getSortName = weakMapMemoize((participant: Participant) =>
  normaliseText(getFullName(participant)),
);

export const selectSortedParticipants = createSelector(
  (roster: RosterState) => roster.participants.byId,
  (byId): Participant[] => sortByKey(Object.values(byId), getSortName),
);

export const selectAttendances = createSelector(
  (roster: RosterState) => roster.attendances.byId,
  (byId): Attendance[] => Object.values(byId),
);
