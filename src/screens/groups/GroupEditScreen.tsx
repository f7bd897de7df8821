import { groupContracts } from '@kinlatch/domain/contracts/groups';
import type { ReactElement } from 'react';
import {
  FormNumberField,
  FormTextField,
  NAME_INPUT_PROPS,
} from '../../components/forms/FormTextField';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { generateId } from '../../utils/generate-id';
import { FormScreen } from '../shared/FormScreen';
import { DeleteGroupButton } from './DeleteGroupButton';

export function GroupEditScreen({ route }: ScreenProps<'GroupEdit'>): ReactElement {
  const group = route.params?.group;
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const saveGroup = useAction('saveGroup');
  // The form keeps its first default values, so a retry saves under the same id.
  const { control, handleSubmit, formState } = useValidatedForm(
    groupContracts.saveGroup.input,
    group ?? { id: generateId(), name: '', ageMin: null, ageMax: null, capacity: null },
  );
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const submitGroup = handleSubmit(async values => {
    if ((await saveGroup.run(values)).isSuccess) {
      reportSuccess(t('groups.saved', { name: values.name }));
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
        placeholder={t('groups.fields.namePlaceholder')}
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
        hint={t('groups.fields.agesHint')}
        isOptional
      />
      <FormNumberField
        control={control}
        name="capacity"
        label={t('groups.fields.capacity')}
        hint={t('groups.fields.capacityHint')}
        isOptional
      />
      {group && <DeleteGroupButton group={group} onDeleted={leaveScreen} />}
    </FormScreen>
  );
}
