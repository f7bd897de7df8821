import 'intl-pluralrules';
import { type Language, LANGUAGES } from '@kinlatch/domain/entities/user';
import { timeGrammarProcessor } from '@kinlatch/domain/time-grammar';
import { createInstance, type i18n } from 'i18next';
import { en } from './locales/en';
import { es } from './locales/es';

export function getLocaleLanguage(locale: string): Language {
  return LANGUAGES.find(language => locale.split('-')[0] === language) ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(timeGrammarProcessor);
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    postProcess: timeGrammarProcessor.name,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
