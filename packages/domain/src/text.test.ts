import { formatList, isSameName, normaliseText } from './text';

describe('normaliseText', () => {
  it.each([
    ['case and accents', 'Inés NÚÑEZ', 'ines nunez'],
    ['both kinds of apostrophe', "O’Brien O'Brien", 'obrien obrien'],
    ['hyphens', 'Anne-Marie', 'annemarie'],
    ['letters without a decomposition', 'Søren Łukasz Weiß', 'soren lukasz weiss'],
    ['repeated spaces', '  Mia \t Rivera ', 'mia rivera'],
  ])('folds %s', (_name, text, expectedText) => {
    expect(normaliseText(text)).toBe(expectedText);
  });

  it('keeps other scripts', () => {
    expect(normaliseText('李明')).toBe('李明');
  });
});

describe('isSameName', () => {
  it('treats a hyphen and a space alike', () => {
    expect(isSameName('Anne-Marie Lund', 'anne marie lund')).toBe(true);
  });

  it('distinguishes names that differ by one letter', () => {
    expect(isSameName('Ava Lund', 'Eva Lund')).toBe(false);
  });
});

describe('formatList', () => {
  it.each([
    [[], ''],
    [['Mia'], 'Mia'],
    [['Mia', 'Leo'], 'Mia and Leo'],
    [['Mia', 'Leo', 'Ava'], 'Mia, Leo and Ava'],
  ])('joins %j in English', (items, expectedText) => {
    expect(formatList(items, 'en')).toBe(expectedText);
  });

  it.each([
    [['Mia', 'Leo'], 'Mia y Leo'],
    [['Mia', 'Inés'], 'Mia e Inés'],
    [['agua', 'hielo'], 'agua y hielo'],
  ])('chooses the Spanish conjunction for %j', (items, expectedText) => {
    expect(formatList(items, 'es')).toBe(expectedText);
  });
});
