import { countExpected } from '@kinlatch/domain/rules/dashboard';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormField } from '../../components/forms/use-form-field';
import { Chip } from '../../components/inputs/Chip';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { Row } from '../../components/layout/Stack';
import { useGroups } from '../../hooks/useGroups';
import { useRoster } from '../../hooks/useRoster';
import { useTranslation } from '../../i18n/use-translation';
import { toggleItem } from '../../utils/toggle-item';
import { type EventFieldsProps, USER_EDIT } from './event-form';

export function EventGroupField({ form: { control, setValue } }: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const groups = useGroups().data ?? [];
  const participants = useRoster().data?.participants;
  const groupIds = useWatch({ control, name: 'groupIds' });
  const { errorText } = useFormField({ control, name: 'groupIds' });
  const count = useMemo(
    () => participants && countExpected(participants, { groupIds }),
    [participants, groupIds],
  );
  return (
    <FieldFrame
      label={t('events.form.groups')}
      hint={count === undefined ? undefined : t('events.form.expectedCount', { count })}
      errorText={errorText}
    >
      <Row gap={8} isWrapping>
        <Chip
          label={t('events.everyone')}
          isSelected={groupIds.length === 0}
          onPress={() => setValue('groupIds', [], USER_EDIT)}
        />
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={groupIds.includes(id)}
            trailingIcon={groupIds.includes(id) ? Check : undefined}
            onPress={() => setValue('groupIds', toggleItem(groupIds, id), USER_EDIT)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
