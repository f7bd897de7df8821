import { translateAllergies } from './allergens';
import { createI18n } from './create-i18n';

describe('translateAllergies', () => {
  it.each([
    ['translates a Spanish allergen', 'en', ['Mani', 'ajonjolí'], ['peanuts', 'sesame']],
    ['translates an English allergen', 'es', ['tree nuts'], ['frutos secos']],
    ['keeps other text', 'en', ['leche de cabra'], ['leche de cabra']],
    ["keeps the spelling of the reader's language", 'en', ['Peanuts'], ['Peanuts']],
    ['lists an allergen once', 'en', ['egg', 'huevo'], ['egg']],
  ])('%s', (_description, language, allergies, expected) => {
    expect(translateAllergies(createI18n(language).t, allergies)).toEqual(expected);
  });
});
