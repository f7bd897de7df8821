import { createDateFormatter, type DateFormatter } from '@kinlatch/domain/date-format';
import type { Organisation } from '@kinlatch/domain/entities/organisation';
import type { Language } from '@kinlatch/domain/entities/user';
import { formatList } from '@kinlatch/domain/text';
import type { LeafPath } from '@kinlatch/domain/text-key';
import { timeGrammarProcessor } from '@kinlatch/domain/time-grammar';
import { createInstance } from 'i18next';
import { en } from './locales/en';
import { es } from './locales/es';

/** A dotted path into the English resources, such as `attendance.checkedIn.title`. */
export type MessageKey = LeafPath<typeof en>;

export type Translate = (key: MessageKey, parameters?: Record<string, string | number>) => string;

export interface Localiser extends DateFormatter {
  t: Translate;
  formatList: (items: readonly string[]) => string;
}

const i18next = createInstance().use(timeGrammarProcessor);
void i18next.init({
  resources: { en: { translation: en }, es: { translation: es } },
  fallbackLng: 'en',
  initAsync: false,
  postProcess: timeGrammarProcessor.name,
  // Messages are plain text. renderEmail escapes them for HTML.
  interpolation: { escapeValue: false },
});

export function createTranslate(language: Language): Translate {
  return (key, parameters = {}) => i18next.t(key, { ...parameters, lng: language });
}

export function createLocaliser(
  language: Language,
  organisation: Pick<Organisation, 'timezone' | 'countryCode'>,
): Localiser {
  return {
    ...createDateFormatter(`${language}-${organisation.countryCode}`, organisation.timezone),
    t: createTranslate(language),
    formatList: items => formatList(items, language),
  };
}
