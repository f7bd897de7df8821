import type { Language } from './entities/user';

/** Letters that Unicode decomposition leaves unchanged. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Folds case, accents, apostrophes, hyphens and repeated spaces, for search and name comparison. */
export function normaliseText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’‘ʼʻ`.‐‑–-]/g, '')
    .replace(/[øłđðıßæœ]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Equal for two spellings of one name. */
export function getNameKey(name: string): string {
  return normaliseText(name).replace(/ /g, '');
}

export function isSameName(first: string, second: string): boolean {
  return getNameKey(first) === getNameKey(second);
}

function getConjunction(language: Language, nextWord: string): string {
  if (language === 'en') {
    return 'and';
  }
  // Spanish "y" becomes "e" before the sound /i/.
  return /^h?i(?![aeo])/.test(normaliseText(nextWord)) ? 'e' : 'y';
}

/** Joins items as "Mia, Leo and Ava". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], language: Language): string {
  const lastItem = items[items.length - 1] ?? '';
  return items.length <= 1
    ? lastItem
    : `${items.slice(0, -1).join(', ')} ${getConjunction(language, lastItem)} ${lastItem}`;
}
