import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '../hooks/useServices';
import { useStoredValue } from '../hooks/useStoredValue';
import { createI18n, getLocaleLanguage } from '../i18n/create-i18n';
import { LANGUAGE_KEY } from '../services/storage/device-keys';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { device } = useServices();
  const [preference] = useStoredValue(LANGUAGE_KEY);
  const language = preference === 'system' ? getLocaleLanguage(device.locale) : preference;
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
