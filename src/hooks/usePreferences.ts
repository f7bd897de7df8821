import { DEFAULT_PREFERENCES, type UserPreferences } from '@kinlatch/domain/entities/user';
import { useCallback } from 'react';
import { writePreferences } from '../services/firebase/owner-writes';
import { captureResult, type RequestResult } from '../services/firebase/request-error';
import { useDocument } from './useFirestore';
import { useServices } from './useServices';
import { useSession } from './useSession';

export interface PreferencesState {
  /** The defaults until `isLoaded`. */
  preferences: UserPreferences;
  isLoaded: boolean;
  updatePreferences: (changes: Partial<UserPreferences>) => Promise<RequestResult<void>>;
}

export function usePreferences(): PreferencesState {
  const { firestore } = useServices().firebase;
  const { userId } = useSession();
  const { data: user } = useDocument('users', userId, { storageName: 'user' });
  const updatePreferences = useCallback(
    (changes: Partial<UserPreferences>) =>
      captureResult(writePreferences(firestore, userId, changes)),
    [firestore, userId],
  );
  return {
    preferences: user?.preferences ?? DEFAULT_PREFERENCES,
    isLoaded: Boolean(user),
    updatePreferences,
  };
}
