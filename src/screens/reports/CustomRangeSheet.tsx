import { dateRangeSchema } from '@kinlatch/domain/contracts/reports';
import type { DateRange } from '@kinlatch/domain/rules/report-range';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useToday } from '../../hooks/useNow';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { FormDateField } from '../shared/DateField';

interface CustomRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({
  initialRange,
  onApply,
  onClose,
}: CustomRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, handleSubmit } = useValidatedForm(dateRangeSchema, initialRange);
  const submitRange = handleSubmit(range => onApply(range));
  return (
    <Sheet
      title={t('reports.range.custom')}
      onClose={onClose}
      footer={<Button label={t('reports.range.apply')} onPress={submitRange} />}
    >
      <FormDateField
        control={control}
        name="fromDate"
        label={t('reports.range.from')}
        maximumDate={today}
      />
      <FormDateField
        control={control}
        name="toDate"
        label={t('reports.range.to')}
        maximumDate={today}
      />
    </Sheet>
  );
}
