import { includesAllergy } from '@kinlatch/domain/rules/medical-details';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextLink } from '../../../components/buttons/TextLink';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useFormField } from '../../../components/forms/use-form-field';
import { Chip } from '../../../components/inputs/Chip';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Row } from '../../../components/layout/Stack';
import { useTranslation } from '../../../i18n/use-translation';
import {
  listEnteredAllergies,
  type ParticipantDraft,
  type ParticipantValues,
  useParticipantForm,
} from './participant-form';

const COMMON_ALLERGENS = [
  'peanuts',
  'treeNuts',
  'milk',
  'egg',
  'wheat',
  'soy',
  'fish',
  'shellfish',
  'sesame',
] as const;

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
  const suggestions = COMMON_ALLERGENS.map(name => t(`participants.allergens.${name}`)).filter(
    allergy => !includesAllergy(allergies, allergy),
  );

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
          {allergies.map(allergy => (
            <Chip
              key={allergy}
              label={allergy}
              accessibilityLabel={t('participants.form.removeAllergy', { allergy })}
              isSelected
              trailingIcon={X}
              onPress={() => onChange(allergies.filter(other => other !== allergy))}
            />
          ))}
          {suggestions.map(allergy => (
            <Chip
              key={allergy}
              label={allergy}
              accessibilityLabel={t('participants.form.addAllergy', { allergy })}
              trailingIcon={Plus}
              onPress={() => onChange([...allergies, allergy])}
            />
          ))}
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
