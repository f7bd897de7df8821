export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The only part of a user document that its owner may write. firestore.rules lists the same keys. */
export interface UserPreferences {
  language: Language;
  notifyArrival: boolean;
  notifyDuty: boolean;
  notifyPickup: boolean;
  notifyGeneral: boolean;
  /** True while the user has opted in and the phone grants location permission. */
  usesGeofence: boolean;
}

export const DEFAULT_PREFERENCES: UserPreferences = {
  language: 'en',
  notifyArrival: true,
  notifyDuty: true,
  notifyPickup: true,
  notifyGeneral: true,
  usesGeofence: false,
};

export interface User {
  id: string;
  authSubject: string;
  email: string;
  preferences: UserPreferences;
  createdAt: number;
}
