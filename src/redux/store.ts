import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { loadRosterTable } from '../services/roster/roster-storage';
import { getCorrectedTime } from '../services/time/server-clock';
import { baseApi } from './base-api';
import { rosterReducer } from './roster-slice';
import type { StoreContext } from './store-context';

const rootReducer = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  roster: rosterReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/** Creates the store of one user and organisation, with the roster that the phone has stored for them. */
export function createScopedStore(context: StoreContext): Store<RootState> {
  const { scope, services } = context;
  const now = getCorrectedTime(services);
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      roster: {
        participants: loadRosterTable(services.storage, scope, 'participants', now),
        participantContacts: loadRosterTable(services.storage, scope, 'participantContacts', now),
        attendances: loadRosterTable(services.storage, scope, 'attendances', now),
        hasSyncFailed: false,
        retryCount: 0,
      },
    },
    // The two development checks walk the whole roster on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // Animation frames stop while the app is in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
