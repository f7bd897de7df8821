import { removeDuplicateAllergies } from '@kinlatch/domain/rules/medical-details';
import { getNameKey, isSameName } from '@kinlatch/domain/text';
import { en } from './locales/en';
import { es } from './locales/es';
import type { Translate } from './use-translation';

type Allergen = keyof typeof en.participants.allergens;

const COMMON_ALLERGENS = Object.keys(en.participants.allergens) as Allergen[];

const ALLERGENS_BY_NAME_KEY = new Map(
  [en, es].flatMap(({ participants }) =>
    COMMON_ALLERGENS.map(
      allergen => [getNameKey(participants.allergens[allergen]), allergen] as const,
    ),
  ),
);

export function listCommonAllergens(t: Translate): string[] {
  return COMMON_ALLERGENS.map(allergen => t(`participants.allergens.${allergen}`));
}

/** An allergy is stored in its author's language. Translates a common one, and leaves any other as typed. */
export function translateAllergy(t: Translate, allergy: string): string {
  const allergen = ALLERGENS_BY_NAME_KEY.get(getNameKey(allergy));
  const translation = allergen ? t(`participants.allergens.${allergen}`) : allergy;
  return isSameName(translation, allergy) ? allergy : translation;
}

export function translateAllergies(t: Translate, allergies: readonly string[]): string[] {
  return removeDuplicateAllergies(allergies.map(allergy => translateAllergy(t, allergy)));
}
