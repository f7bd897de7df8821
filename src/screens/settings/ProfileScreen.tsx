import { organisationContracts } from '@kinlatch/domain/contracts/organisations';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { FormTextField, NAME_INPUT_PROPS } from '../../components/forms/FormTextField';
import { Card } from '../../components/lists/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsCollector } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { FormPhoneField } from '../shared/FormPhoneField';
import { FormScreen } from '../shared/FormScreen';
import { PhotoField } from '../shared/PhotoField';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const { membership, organisation } = useSession();
  const isCollector = useIsCollector();
  const updateProfile = useAction('updateProfile');
  const { control, handleSubmit, formState } = useValidatedForm(
    organisationContracts.updateProfile.input,
    { displayName: membership.displayName, phone: membership.phone, photo: null },
  );
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const submitProfile = handleSubmit(async values => {
    if ((await updateProfile.run(values)).isSuccess) {
      reportSuccess(t('settings.profile.saved'));
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t('settings.profile.title')}
      request={updateProfile}
      onSubmit={submitProfile}
    >
      <Card gap={8}>
        <PhotoField control={control} name="photo" currentPhotoId={membership.photoId} />
        <Text variant="secondary" color="muted" align="center">
          {t('settings.profile.photoHint')}
        </Text>
      </Card>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="displayName"
        label={t('common.fields.name')}
        autoComplete="name"
      />
      <FormPhoneField
        control={control}
        name="phone"
        label={t('common.fields.phone')}
        hint={t('settings.profile.scope', { organisationName: organisation.name })}
        autoComplete="tel"
        isOptional={!isCollector}
      />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Mail} tone="neutral" size={36} />}
          title={membership.email}
          subtitle={t('settings.profile.emailHint')}
        />
      </ListGroup>
    </FormScreen>
  );
}
