import type { ReactElement } from 'react';
import { FormTextField, NAME_INPUT_PROPS } from '../../components/forms/FormTextField';
import { Card } from '../../components/lists/Card';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { FormDateField } from '../shared/DateField';
import type { FirstVisitControl } from './first-visit-form';

interface VisitingChildFieldsProps {
  control: FirstVisitControl;
  index: number;
  /** Undefined for an only child. */
  onRemove: (() => void) | undefined;
}

export function VisitingChildFields({
  control,
  index,
  onRemove,
}: VisitingChildFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const number = index + 1;
  return (
    <>
      <SectionHeader
        title={t('checkIn.firstVisit.child', { number })}
        action={
          onRemove && {
            label: t('common.remove'),
            accessibilityLabel: t('checkIn.firstVisit.removeChild', { number }),
            onPress: onRemove,
          }
        }
      />
      <Card>
        {(['firstName', 'lastName'] as const).map(name => (
          <FormTextField
            key={name}
            {...NAME_INPUT_PROPS}
            control={control}
            name={`children.${index}.${name}`}
            label={t(`checkIn.firstVisit.${name}`)}
          />
        ))}
        <FormDateField
          control={control}
          name={`children.${index}.birthDate`}
          label={t('checkIn.firstVisit.birthDate')}
          maximumDate={today}
        />
        <FormTextField
          control={control}
          name={`children.${index}.allergies`}
          label={t('checkIn.firstVisit.allergies')}
          hint={t('checkIn.firstVisit.allergiesHint')}
          autoCapitalize="none"
          maxLength={2000}
          isOptional
        />
      </Card>
    </>
  );
}
