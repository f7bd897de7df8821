import { volunteerContracts } from '@kinlatch/domain/contracts/volunteers';
import type { BackgroundCheck } from '@kinlatch/domain/entities/volunteers';
import { isDutyPending } from '@kinlatch/domain/rules/duties';
import { getDutyDates } from '@kinlatch/domain/rules/duty-assignment';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/feedback/Banner';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useUpcomingDuties } from '../../hooks/useUpcomingDuties';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { FormDateField } from '../shared/DateField';
import { SheetForm } from './SheetForm';

interface BackgroundCheckSheetProps {
  userId: string;
  check: BackgroundCheck | null;
  onClose: () => void;
}

export function BackgroundCheckSheet({
  userId,
  check,
  onClose,
}: BackgroundCheckSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().organisation;
  const reportSuccess = useSuccessFeedback();
  const saveCheck = useAction('saveBackgroundCheck');
  const { control, handleSubmit, formState } = useValidatedForm(
    volunteerContracts.saveBackgroundCheck.input,
    {
      userId,
      expiresOn: check?.expiresOn ?? null,
    },
  );
  const expiresOn = useWatch({ control, name: 'expiresOn' });
  const uncoveredCount = (useUpcomingDuties(userId).data ?? [])
    .filter(isDutyPending)
    .filter(duty => expiresOn && expiresOn < getDutyDates(duty, timezone).toDate).length;

  const submitCheck = handleSubmit(async values => {
    const result = await saveCheck.run(values);
    if (result.isSuccess) {
      reportSuccess(t('volunteers.check.saved'));
      onClose();
    }
  });

  return (
    <SheetForm
      title={t('volunteers.check.title')}
      subtitle={t('volunteers.check.privacy')}
      request={saveCheck}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitCheck}
      onClose={onClose}
    >
      <FormDateField
        isOptional
        control={control}
        name="expiresOn"
        label={t('volunteers.check.field')}
        hint={t('volunteers.check.hint')}
      />
      {uncoveredCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('volunteers.check.uncovered', { count: uncoveredCount })}
        />
      )}
    </SheetForm>
  );
}
