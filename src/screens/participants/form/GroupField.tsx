import { suggestGroup } from '@kinlatch/domain/rules/participant-profile';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormField } from '../../../components/forms/use-form-field';
import { Chip } from '../../../components/inputs/Chip';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Row } from '../../../components/layout/Stack';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGroups } from '../../../hooks/useGroups';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../i18n/use-translation';
import { toggleItem } from '../../../utils/toggle-item';
import {
  type ParticipantDraft,
  type ParticipantValues,
  useParticipantForm,
} from './participant-form';

/** For a new participant, the selection follows the birth date until the user changes it. */
export function GroupField({ isNew }: { isNew: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { control, setValue } = useParticipantForm();
  const groups = useGroups().data;
  const today = useToday();
  const birthDate = useWatch({ control, name: 'birthDate' });
  const field = useFormField<string[], ParticipantDraft, ParticipantValues>({
    control,
    name: 'groupIds',
  });
  const groupIds = field.value;
  const [followsSuggestion, setFollowsSuggestion] = useState(isNew);
  const suggestion = groups && birthDate ? suggestGroup(groups, birthDate, today) : undefined;
  const suggestedId = suggestion?.id;

  useEffect(() => {
    if (followsSuggestion) {
      setValue('groupIds', suggestedId === undefined ? [] : [suggestedId]);
    }
  }, [followsSuggestion, suggestedId, setValue]);

  // A deleted group has no chip to deselect, and the server would refuse its id.
  useEffect(() => {
    const existingIds = groups && groupIds?.filter(id => groups.some(group => group.id === id));
    if (existingIds && existingIds.length !== groupIds?.length) {
      setValue('groupIds', existingIds);
    }
  }, [groups, groupIds, setValue]);

  function toggleGroup(groupId: string): void {
    setFollowsSuggestion(false);
    field.onChange(toggleItem(groupIds ?? [], groupId));
  }

  if (!groups?.length) {
    return null;
  }
  return (
    <FieldFrame
      label={t('groups.title')}
      errorText={field.errorText}
      hint={
        suggestion &&
        t('participants.form.suggestedGroup', { name: suggestion.name, age: formatAge(birthDate) })
      }
      isOptional
    >
      <Row gap={8} isWrapping>
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={groupIds?.includes(id)}
            trailingIcon={groupIds?.includes(id) ? Check : undefined}
            onPress={() => toggleGroup(id)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
