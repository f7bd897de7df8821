import type { ActionInput, ParsedInput } from '@kinlatch/domain/actions';
import type { ParticipantContacts, PickupRestriction } from '@kinlatch/domain/entities/contacts';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { sortByKey } from '@kinlatch/domain/lists';
import { type Collector, listCollectors } from '@kinlatch/domain/rules/collectors';
import { findGuardianSharingPhone } from '@kinlatch/domain/rules/restrictions';
import { type ReactElement, useMemo } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField, NAME_INPUT_PROPS } from '../../components/forms/FormTextField';
import { Chip, ChipRow } from '../../components/inputs/Chip';
import { Stack } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Text } from '../../components/text/Text';
import { useAllMembers } from '../../hooks/useAllMembers';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { toggleItem } from '../../utils/toggle-item';
import { FormDateField } from '../shared/DateField';
import { FormPhoneField } from '../shared/FormPhoneField';
import { PersonAvatar } from '../shared/PersonAvatar';
import { PhotoField } from '../shared/PhotoField';

interface RestrictionFieldsProps {
  form: UseFormReturn<ActionInput<'saveRestriction'>, unknown, ParsedInput<'saveRestriction'>>;
  contacts: ParticipantContacts;
  restriction: PickupRestriction | undefined;
  siblings: readonly Participant[];
}

export function RestrictionFields({
  form: { control, setValue },
  contacts,
  restriction,
  siblings,
}: RestrictionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const enteredName = useWatch({ control, name: 'name' });
  const siblingIds = useWatch({ control, name: 'siblingIds' }) ?? [];
  const { data: members } = useAllMembers();
  const memberOptions = useMemo(
    () =>
      sortByKey(members ?? [], ({ displayName }) => displayName).map(member => ({
        value: member.userId,
        label: member.displayName,
        subtitle: member.email,
      })),
    [members],
  );

  function copyCollector(collector: Collector): void {
    const options = { shouldDirty: true, shouldValidate: true };
    const isPhoneShared = findGuardianSharingPhone(contacts, collector) !== undefined;
    setValue('name', collector.name, options);
    setValue('phone', isPhoneShared ? null : collector.phone, options);
    setValue('userId', collector.userId, options);
  }

  return (
    <>
      <PhotoField control={control} name="photo" currentPhotoId={restriction?.photoId ?? null} />
      {!restriction && listCollectors(contacts).length > 0 && (
        <Stack gap={8}>
          <Text variant="secondary" weight="semibold">
            {t('pickup.restrictions.onRecord')}
          </Text>
          <ChipRow>
            {listCollectors(contacts).map(collector => (
              <Chip
                key={collector.id}
                label={collector.name}
                isSelected={collector.name === enteredName}
                onPress={() => copyCollector(collector)}
              />
            ))}
          </ChipRow>
        </Stack>
      )}
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t('common.fields.name')}
      />
      <FormPhoneField control={control} name="phone" label={t('common.fields.phone')} isOptional />
      <FormSelectField
        control={control}
        name="userId"
        label={t('pickup.restrictions.member')}
        hint={t('pickup.restrictions.memberHint')}
        options={memberOptions}
        isOptional
      />
      <FormDateField
        control={control}
        name="validTo"
        label={t('pickup.restrictions.validTo')}
        placeholder={t('pickup.restrictions.noEnd')}
        minimumDate={today}
        isOptional
      />
      {siblings.length > 0 && (
        <Stack gap={8}>
          <SectionHeader title={t('pickup.restrictions.siblings')} />
          <ListGroup>
            {siblings.map(sibling => (
              <ListRow
                key={sibling.id}
                leading={<PersonAvatar name={getFullName(sibling)} photoId={sibling.photoId} />}
                title={getFullName(sibling)}
                selection={{ role: 'checkbox', isSelected: siblingIds.includes(sibling.id) }}
                onPress={() =>
                  setValue('siblingIds', toggleItem(siblingIds, sibling.id), { shouldDirty: true })
                }
              />
            ))}
          </ListGroup>
        </Stack>
      )}
    </>
  );
}
