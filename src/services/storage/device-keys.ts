import type { Language } from '@kinlatch/domain/entities/user';
import type { StorageKey } from './stored-values';

export interface Account {
  userId: string;
  email: string;
  /** The organisation that is open, or null while choosing one. */
  orgId: string | null;
}

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;

/** The app opens from this value without waiting for Firebase Auth, which a stalled network delays by a minute. */
export const ACCOUNT_KEY: StorageKey<Account | null> = {
  name: 'account',
  lifetime: 'device',
  defaultValue: null,
};

export const THEME_KEY: StorageKey<ThemePreference> = {
  name: 'theme',
  lifetime: 'device',
  defaultValue: 'system',
};

export const LANGUAGE_KEY: StorageKey<LanguagePreference> = {
  name: 'language',
  lifetime: 'device',
  defaultValue: 'system',
};

export const HAS_SEEN_ONBOARDING_KEY: StorageKey<boolean> = {
  name: 'hasSeenOnboarding',
  lifetime: 'device',
  defaultValue: false,
};

/** Server time minus phone time, as last measured. */
export const CLOCK_OFFSET_KEY: StorageKey<number> = {
  name: 'clockOffsetMs',
  lifetime: 'device',
  defaultValue: 0,
};
