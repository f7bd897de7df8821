import { groupContracts } from '@kinlatch/domain/contracts/groups';
import type { ReactElement } from 'react';
import {
  FormNumberField,
  FormTextField,
  NAME_INPUT_PROPS,
} from '../../components/forms/FormTextField';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { generateId } from '../../utils/generate-id';
import { FieldPair } from '../events/FieldPair';
import { FormScreen } from '../shared/FormScreen';
import { DeleteGroupButton } from './DeleteGroupButton';
import { GroupMembersRow } from './GroupMembersRow';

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
      <Stack gap={6}>
        <FieldPair>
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
        </FieldPair>
        <Text variant="secondary" color="muted">
          {t('groups.fields.agesHint')}
        </Text>
      </Stack>
      <FormNumberField
        control={control}
        name="capacity"
        label={t('groups.fields.capacity')}
        hint={t('groups.fields.capacityHint')}
        isOptional
      />
      {group && <GroupMembersRow groupId={group.id} />}
      {group && <DeleteGroupButton group={group} onDeleted={leaveScreen} />}
    </FormScreen>
  );
}
