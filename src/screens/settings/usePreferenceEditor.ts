import type { UserPreferences } from '@kinlatch/domain/entities/user';
import { useToast } from '../../components/feedback/ToastProvider';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePreferences } from '../../hooks/usePreferences';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';

interface PreferenceEditor {
  preferences: UserPreferences;
  isDisabled: boolean;
  /** Shows a toast if the write is refused. */
  savePreferences: (changes: Partial<UserPreferences>) => Promise<void>;
}

export function usePreferenceEditor(): PreferenceEditor {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { preferences, isLoaded, updatePreferences } = usePreferences();
  return {
    preferences,
    isDisabled: !isLoaded || !isOnline,
    async savePreferences(changes) {
      const result = await updatePreferences(changes);
      if (!result.isSuccess) {
        showToast({ message: getErrorText(t, result.error), isError: true });
      }
    },
  };
}
