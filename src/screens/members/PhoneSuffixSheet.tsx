import { phoneSuffixSchema } from '@kinlatch/domain/contracts/members';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Banner } from '../../components/feedback/Banner';
import { FormTextField } from '../../components/forms/FormTextField';
import { Sheet } from '../../components/sheets/Sheet';
import type { ActionState } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { SubmitButton } from '../shared/SubmitButton';

const phoneSuffixFormSchema = z.object({ phoneSuffix: phoneSuffixSchema });

interface PhoneSuffixSheetProps {
  organisationName: string;
  request: ActionState<'acceptInvitation'>;
  onSubmit: (phoneSuffix: string) => void;
  onClose: () => void;
}

export function PhoneSuffixSheet({
  organisationName,
  request,
  onSubmit,
  onClose,
}: PhoneSuffixSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(phoneSuffixFormSchema, { phoneSuffix: '' });
  const submitSuffix = handleSubmit(({ phoneSuffix }) => onSubmit(phoneSuffix));
  return (
    <Sheet
      title={t('members.invitation.verifyTitle')}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('members.invitation.join')}
          request={request}
          onSubmit={submitSuffix}
        />
      }
    >
      {/* The field comes first, so that it stays above the keyboard on a small phone. */}
      <FormTextField
        control={control}
        name="phoneSuffix"
        label={t('members.invitation.suffixLabel')}
        keyboardType="number-pad"
        autoComplete="off"
        maxLength={4}
      />
      <Banner
        tone="primary"
        icon={ShieldCheck}
        message={t('members.invitation.verifyMessage', { organisationName })}
      />
    </Sheet>
  );
}
