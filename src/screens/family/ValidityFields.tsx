import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { FormDateField } from '../shared/DateField';
import type { ContactForm, ContactFormValues } from './contact-form';

const VALIDITY_MODES = ['anyDay', 'todayOnly', 'chooseDates'] as const;
type ValidityMode = (typeof VALIDITY_MODES)[number];

function getValidityMode({ validFrom, validTo }: ContactFormValues, today: string): ValidityMode {
  if (validFrom === today && validTo === today) {
    return 'todayOnly';
  }
  return validFrom <= today && !validTo ? 'anyDay' : 'chooseDates';
}

export function ValidityFields({
  form: { control, getValues, setValue },
}: {
  form: ContactForm;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [mode, setMode] = useState(() => getValidityMode(getValues(), today));
  const validFrom = useWatch({ control, name: 'validFrom' });

  function changeMode(nextMode: ValidityMode): void {
    setMode(nextMode);
    if (nextMode !== 'chooseDates') {
      setValue('validFrom', today, { shouldDirty: true });
      setValue('validTo', nextMode === 'todayOnly' ? today : null, { shouldDirty: true });
    }
  }

  return (
    <>
      <FieldFrame label={t('family.contacts.when')}>
        <SegmentedControl
          options={VALIDITY_MODES.map(value => ({ value, label: t(`family.contacts.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
      </FieldFrame>
      {mode === 'chooseDates' && (
        <>
          <FormDateField
            control={control}
            name="validFrom"
            label={t('family.contacts.validFrom')}
          />
          <FormDateField
            control={control}
            name="validTo"
            label={t('family.contacts.validTo')}
            placeholder={t('family.contacts.noEnd')}
            minimumDate={validFrom}
            isOptional
          />
        </>
      )}
    </>
  );
}
