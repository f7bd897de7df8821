import type { Language } from '@kinlatch/domain/entities/user';
import type { LeafPath } from '@kinlatch/domain/text-key';
import { useTranslation as useI18next } from 'react-i18next';
import type { en } from './locales/en';

/** A dotted path into the English resources, such as `groups.title`. */
export type TextKey = LeafPath<typeof en>;

export type Translate = (key: TextKey, parameters?: Record<string, unknown>) => string;

export function useTranslation(): { t: Translate; language: Language } {
  const { t, i18n } = useI18next();
  return { t: t as Translate, language: i18n.language as Language };
}
