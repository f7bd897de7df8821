import { groupContracts } from '@kinlatch/domain/contracts/groups';
import type { ReactElement } from 'react';
import { useToast } from '../../components/feedback/ToastProvider';
import {
  FormNumberField,
  FormTextField,
  NAME_INPUT_PROPS,
} from '../../components/forms/FormTextField';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { generateId } from '../../utils/generate-id';
import { FormScreen } from '../shared/FormScreen';

export function GroupEditScreen({ route }: ScreenProps<'GroupEdit'>): ReactElement {
  const group = route.params?.group;
  const { t } = useTranslation();
  const showToast = useToast();
  const saveGroup = useAction('saveGroup');
  // The form keeps its first default values, so a retry saves under the same id.
  const { control, handleSubmit, formState } = useValidatedForm(
    groupContracts.saveGroup.input,
    group ?? { id: generateId(), name: '' },
  );
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const submitGroup = handleSubmit(async values => {
    const result = await saveGroup.run(values);
    if (result.isSuccess) {
      showToast({ message: t('groups.saved', { name: values.name }) });
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t(group ? 'groups.edit' : 'groups.create')}
      request={saveGroup}
      onSubmit={submitGroup}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t('common.fields.name')}
      />
      <FormNumberField
        control={control}
        name="ageMin"
        label={t('groups.fields.ageMin')}
        isOptional
      />
      <FormNumberField
        control={control}
        name="ageMax"
        label={t('groups.fields.ageMax')}
        isOptional
      />
      <FormNumberField
        control={control}
        name="capacity"
        label={t('groups.fields.capacity')}
        hint={t('groups.fields.capacityHint')}
        isOptional
      />
    </FormScreen>
  );
}
