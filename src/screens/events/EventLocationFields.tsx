import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FormNumberField, FormTextField } from '../../components/forms/FormTextField';
import { Stack } from '../../components/layout/Stack';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Text } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import type { Position } from '../../services/device/device-services';
import { CurrentLocationButton } from './CurrentLocationButton';
import type { EventFieldsProps } from './event-form';
import { FieldPair } from './FieldPair';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const COORDINATE_NAMES = ['lat', 'lng'] as const;

export function EventLocationFields({
  form: { control, setValue, trigger },
}: EventFieldsProps): ReactElement {
  const { t } = useTranslation();

  function setCoordinates(position: Position): void {
    for (const name of COORDINATE_NAMES) {
      setValue(name, Number(position[name].toFixed(COORDINATE_DECIMALS)), { shouldDirty: true });
    }
    void trigger(COORDINATE_NAMES);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="locationName"
        label={t('events.form.locationName')}
        placeholder={t('events.form.locationPlaceholder')}
        isOptional
      />
      <Stack gap={2}>
        <SectionHeader title={t('events.form.arrivalTitle')} />
        <Text variant="secondary" color="muted">
          {t('events.form.arrivalMessage')}
        </Text>
      </Stack>
      <CurrentLocationButton onPosition={setCoordinates} />
      <FieldPair>
        {COORDINATE_NAMES.map(name => (
          <FormNumberField
            key={name}
            control={control}
            name={name}
            label={t(`events.form.${name}`)}
            keyboardType={SIGNED_KEYBOARD}
            autoCorrect={false}
            isOptional
          />
        ))}
      </FieldPair>
      <FormNumberField
        control={control}
        name="radiusM"
        label={t('events.form.radius')}
        hint={t('events.form.radiusHint')}
      />
    </>
  );
}
