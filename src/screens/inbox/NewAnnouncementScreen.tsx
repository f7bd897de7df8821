import {
  MAX_ANNOUNCEMENT_LENGTH,
  notificationContracts,
} from '@kinlatch/domain/contracts/notifications';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../components/forms/FormTextField';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { FormScreen } from '../shared/FormScreen';
import { AudienceFields } from './AudienceFields';

export function NewAnnouncementScreen(): ReactElement {
  const { t } = useTranslation();
  const showSuccess = useSuccessFeedback();
  const requestConfirmation = useConfirmation();
  const sendAnnouncement = useAction('sendAnnouncement');
  const form = useValidatedForm(notificationContracts.sendAnnouncement.input, {
    audience: { kind: 'everyone', id: null },
    title: '',
    body: '',
    isUrgent: false,
  });
  const { control } = form;
  const [body, isUrgent] = useWatch({ control, name: ['body', 'isUrgent'] });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const submitAnnouncement = form.handleSubmit(async values => {
    const isConfirmed = await requestConfirmation({
      title: t('inbox.announcement.confirmTitle'),
      message: t('inbox.announcement.confirmMessage', { title: values.title }),
      confirmLabel: t('inbox.announcement.confirm'),
    });
    const result = isConfirmed ? await sendAnnouncement.run(values) : null;
    if (result?.isSuccess) {
      showSuccess(t('inbox.announcement.sent', { count: result.output.recipientCount }));
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t('inbox.announcement.create')}
      submitLabel={t('inbox.announcement.send')}
      request={sendAnnouncement}
      onSubmit={submitAnnouncement}
    >
      <AudienceFields form={form} />
      <FormTextField control={control} name="title" label={t('inbox.announcement.fields.title')} />
      <FormTextField
        control={control}
        name="body"
        label={t('inbox.announcement.fields.body')}
        hint={t('inbox.announcement.length', {
          length: body.length,
          maxLength: MAX_ANNOUNCEMENT_LENGTH,
        })}
        multiline
      />
      <ListGroup>
        <SwitchRow
          title={t('inbox.announcement.urgent')}
          subtitle={t('inbox.announcement.urgentHint')}
          isOn={isUrgent === true}
          onChange={isOn => form.setValue('isUrgent', isOn)}
        />
      </ListGroup>
    </FormScreen>
  );
}
