import { removeDuplicateAllergies } from '@kinlatch/domain/rules/medical-details';
import { isSameName } from '@kinlatch/domain/text';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextLink } from '../../../components/buttons/TextLink';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useFormField } from '../../../components/forms/use-form-field';
import { Chip } from '../../../components/inputs/Chip';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Row } from '../../../components/layout/Stack';
import { listCommonAllergens, translateAllergies, translateAllergy } from '../../../i18n/allergens';
import { useTranslation } from '../../../i18n/use-translation';
import {
  listEnteredAllergies,
  type ParticipantDraft,
  type ParticipantValues,
  useParticipantForm,
} from './participant-form';

export function AllergyField(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, trigger } = useParticipantForm();
  const allergyText = useWatch({ control, name: 'allergyText' });
  const { value, onChange, errorText } = useFormField<
    string[],
    ParticipantDraft,
    ParticipantValues
  >({ control, name: 'allergies' });
  const allergies = value ?? [];
  // Common allergens keep their positions, so that a tap never moves the next chip.
  const options = removeDuplicateAllergies([
    ...listCommonAllergens(t),
    ...translateAllergies(t, allergies),
  ]);

  function renderChip(allergy: string): ReactElement {
    const others = allergies.filter(other => !isSameName(translateAllergy(t, other), allergy));
    const isSelected = others.length < allergies.length;
    return (
      <Chip
        key={allergy}
        label={allergy}
        accessibilityLabel={t(`participants.form.${isSelected ? 'removeAllergy' : 'addAllergy'}`, {
          allergy,
        })}
        isSelected={isSelected}
        trailingIcon={isSelected ? Check : Plus}
        onPress={() => onChange(isSelected ? others : [...allergies, allergy])}
      />
    );
  }

  async function addTypedAllergies(): Promise<void> {
    if (await trigger('allergyText')) {
      onChange(listEnteredAllergies(getValues()));
      setValue('allergyText', '');
    }
  }

  return (
    <>
      <FieldFrame label={t('participants.form.allergies')} errorText={errorText} isOptional>
        <Row gap={8} isWrapping>
          {options.map(renderChip)}
        </Row>
      </FieldFrame>
      <FormTextField
        control={control}
        name="allergyText"
        label={t('participants.form.otherAllergy')}
        placeholder={t('participants.form.otherAllergyPlaceholder')}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={addTypedAllergies}
        trailing={
          allergyText.trim() !== '' && (
            <TextLink label={t('common.add')} onPress={addTypedAllergies} />
          )
        }
      />
    </>
  );
}
