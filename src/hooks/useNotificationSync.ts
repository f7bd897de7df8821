import type { Language } from '@kinlatch/domain/entities/user';
import { useEffect, useRef } from 'react';
import { useTranslation } from '../i18n/use-translation';
import { registerDevice } from '../services/notifications/register-device';
import { useIsOnline } from './useIsOnline';
import { useLocalNotifications } from './useLocalNotifications';
import { usePreferences } from './usePreferences';
import { useScope } from './useScope';
import { useServices } from './useServices';

/** Copies the app's language to `preferences.language`, which sets the language of emails. */
function useLanguageSync(): void {
  const { language } = useTranslation();
  const { preferences, isLoaded, updatePreferences } = usePreferences();
  // Writing once for each language stops two phones with different languages from overwriting each other forever.
  const syncedLanguage = useRef<Language | null>(null);

  useEffect(() => {
    if (isLoaded && syncedLanguage.current !== language) {
      syncedLanguage.current = language;
      if (preferences.language !== language) {
        void updatePreferences({ language });
      }
    }
  }, [isLoaded, language, preferences.language, updatePreferences]);
}

export function useNotificationSync(): void {
  const services = useServices();
  const scope = useScope();
  const isOnline = useIsOnline();

  useLocalNotifications();
  useLanguageSync();
  useEffect(() => {
    if (isOnline) {
      registerDevice(services, scope).catch(services.crashReporter.reportError);
    }
  }, [services, scope, isOnline]);
}
