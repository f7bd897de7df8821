import { pickupContactFormSchema } from '@kinlatch/domain/contracts/family';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import {
  EMAIL_INPUT_PROPS,
  FormTextField,
  NAME_INPUT_PROPS,
} from '../../components/forms/FormTextField';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToday } from '../../hooks/useNow';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { generateId } from '../../utils/generate-id';
import { FormPhoneField } from '../shared/FormPhoneField';
import { FormScreen } from '../shared/FormScreen';
import { PhotoField } from '../shared/PhotoField';
import { ChildSelectionField } from './ChildSelectionField';
import { RemoveContactButton } from './RemoveContactButton';
import { useContactPhotoUri } from './useFamilyPhotoUri';
import { ValidityFields } from './ValidityFields';

export function PickupContactEditScreen({ route }: ScreenProps<'PickupContactEdit'>): ReactElement {
  const { contact, childOptions, selectedChildIds } = route.params;
  const { t } = useTranslation();
  const showSuccess = useSuccessFeedback();
  const photoUri = useContactPhotoUri(contact);
  const today = useToday();
  const saveContact = useAction('savePickupContact');
  const form = useValidatedForm(pickupContactFormSchema, {
    id: generateId(),
    name: '',
    relation: '',
    phone: '',
    email: null,
    validFrom: today,
    validTo: null,
    ...contact,
    photo: null,
    participantIds: selectedChildIds,
  });
  const { control } = form;
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const submitContact = form.handleSubmit(async ({ participantIds, ...details }) => {
    const [participantId = '', ...otherParticipantIds] = participantIds;
    const result = await saveContact.run({
      ...details,
      participantId,
      otherParticipantIds,
      removedParticipantIds: contact?.participantIds.filter(id => !participantIds.includes(id)),
    });
    if (result.isSuccess) {
      showSuccess(t('family.contacts.saved', { name: details.name }));
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t(contact ? 'family.contacts.edit' : 'family.contacts.create')}
      headerRight={
        contact && (
          <RemoveContactButton
            contact={contact}
            childOptions={childOptions}
            onRemoved={leaveScreen}
          />
        )
      }
      request={saveContact}
      onSubmit={submitContact}
    >
      {contact?.active === false && (
        <Banner tone="warning" icon={Ban} message={t('family.contacts.inactiveMessage')} />
      )}
      <Stack gap={4}>
        <PhotoField
          control={control}
          name="photo"
          currentPhotoId={null}
          currentPhotoUri={photoUri}
        />
        <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.5}>
          {t('family.contacts.photoHint')}
        </Text>
      </Stack>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t('common.fields.name')}
      />
      <FormTextField
        control={control}
        name="relation"
        label={t('common.fields.relation')}
        placeholder={t('family.contacts.relationPlaceholder')}
      />
      <FormPhoneField control={control} name="phone" label={t('common.fields.phone')} />
      <ValidityFields form={form} />
      <ChildSelectionField form={form} options={childOptions} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('common.fields.email')}
        hint={t('family.contacts.emailHint')}
        isOptional
      />
    </FormScreen>
  );
}
