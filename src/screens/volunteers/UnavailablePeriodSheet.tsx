import { volunteerContracts } from '@kinlatch/domain/contracts/volunteers';
import type { UnavailablePeriod } from '@kinlatch/domain/entities/volunteers';
import { isDutyExpected } from '@kinlatch/domain/rules/duties';
import { getDutyDates, hasDateOverlap } from '@kinlatch/domain/rules/duty-assignment';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/feedback/Banner';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAction } from '../../hooks/useAction';
import { useNow, useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useUpcomingDuties } from '../../hooks/useUpcomingDuties';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { getValidationText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import { generateId } from '../../utils/generate-id';
import { DateField, FormDateField } from '../shared/DateField';
import { SheetForm } from './SheetForm';

interface UnavailablePeriodSheetProps {
  userId: string;
  /** Null for a new period. */
  period: UnavailablePeriod | null;
  onClose: () => void;
}

export function UnavailablePeriodSheet({
  userId,
  period,
  onClose,
}: UnavailablePeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().organisation;
  const today = useToday();
  const now = useNow();
  const reportSuccess = useSuccessFeedback();
  const savePeriod = useAction('saveUnavailablePeriod');
  const { control, handleSubmit, formState, setValue } = useValidatedForm(
    volunteerContracts.saveUnavailablePeriod.input,
    { id: generateId(), fromDate: '', toDate: '', note: null, ...period, userId },
  );
  const [fromDate, toDate] = useWatch({ control, name: ['fromDate', 'toDate'] });
  const fromDateError = formState.errors.fromDate;
  const conflictCount = (useUpcomingDuties(userId).data ?? [])
    .filter(duty => fromDate !== '' && isDutyExpected(duty, now))
    .filter(duty => hasDateOverlap(getDutyDates(duty, timezone), { fromDate, toDate })).length;

  function changeFromDate(date: string): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('fromDate', date, options);
    setValue('toDate', toDate < date ? date : toDate, options);
  }

  const submitPeriod = handleSubmit(async values => {
    const result = await savePeriod.run(values);
    if (result.isSuccess) {
      reportSuccess(t('volunteers.away.saved'));
      onClose();
    }
  });

  return (
    <SheetForm
      title={t('volunteers.away.title')}
      request={savePeriod}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitPeriod}
      onClose={onClose}
    >
      <DateField
        label={t('volunteers.away.from')}
        minimumDate={today}
        value={fromDate || null}
        errorText={fromDateError && getValidationText(t, fromDateError.message)}
        onChange={date => changeFromDate(date ?? '')}
      />
      <FormDateField
        control={control}
        name="toDate"
        label={t('volunteers.away.to')}
        minimumDate={fromDate > today ? fromDate : today}
      />
      <FormTextField
        isOptional
        control={control}
        name="note"
        label={t('volunteers.note')}
        hint={t('volunteers.away.noteHint')}
      />
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('volunteers.away.conflicts', { count: conflictCount })}
        />
      )}
    </SheetForm>
  );
}
