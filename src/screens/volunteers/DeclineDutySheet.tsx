import { volunteerContracts } from '@kinlatch/domain/contracts/volunteers';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import type { ReactElement } from 'react';
import { FormTextField } from '../../components/forms/FormTextField';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { SheetForm } from './SheetForm';
import { useDutyText } from './useDutyText';

interface DeclineDutySheetProps {
  duty: Duty;
  onClose: () => void;
}

export function DeclineDutySheet({ duty, onClose }: DeclineDutySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatStart } = useDutyText();
  const reportSuccess = useSuccessFeedback();
  const declineDuty = useAction('declineDuty');
  const { control, handleSubmit, formState } = useValidatedForm(
    volunteerContracts.declineDuty.input,
    { dutyId: duty.id, note: null },
  );

  const submitDecline = handleSubmit(async values => {
    const result = await declineDuty.run(values);
    if (result.isSuccess) {
      reportSuccess(t('volunteers.decline.done'));
      onClose();
    }
  });

  return (
    <SheetForm
      title={t('volunteers.decline.title')}
      subtitle={joinDetails(duty.title, formatStart(duty.eventStartsAt))}
      submitLabel={t('volunteers.decline.submit')}
      request={declineDuty}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitDecline}
      onClose={onClose}
    >
      {/* The field comes first, so that it stays above the keyboard on a small phone. */}
      <FormTextField
        isOptional
        multiline
        control={control}
        name="note"
        label={t('volunteers.note')}
        hint={t('volunteers.decline.noteHint')}
      />
      <Text color="muted">{t('volunteers.decline.message')}</Text>
    </SheetForm>
  );
}
