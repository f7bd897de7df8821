import { type ReactElement } from 'react';
import { Chip, ChipRow } from '../../../components/inputs/Chip';
import { useGroups } from '../../../hooks/useGroups';
import { useTranslation } from '../../../i18n/use-translation';
import { FilterChip } from '../../reports/FilterChip';
import { NO_GROUP_ID, type RosterFilter, type RosterStatus } from './filter-participants';

interface ParticipantFiltersProps {
  filter: RosterFilter;
  needsContactsCount: number;
  onChange: (filter: RosterFilter) => void;
}

export function ParticipantFilters({
  filter,
  needsContactsCount,
  onChange,
}: ParticipantFiltersProps): ReactElement {
  const { t } = useTranslation();
  const groups = useGroups().data ?? [];
  const needsContactsLabel = t('participants.list.needsContacts');

  function toggleStatus(status: RosterStatus): void {
    onChange({ ...filter, status: filter.status === status ? 'active' : status });
  }

  return (
    <ChipRow>
      <FilterChip
        title={t('participants.list.group')}
        options={[
          { value: null, label: t('participants.list.allGroups') },
          ...groups.map(({ id, name }) => ({ value: id, label: name })),
          { value: NO_GROUP_ID, label: t('participants.list.noGroup') },
        ]}
        value={filter.groupId}
        onChange={groupId => onChange({ ...filter, groupId })}
      />
      <Chip
        label={
          needsContactsCount > 0
            ? `${needsContactsLabel} ${needsContactsCount}`
            : needsContactsLabel
        }
        isSelected={filter.status === 'needsContacts'}
        onPress={() => toggleStatus('needsContacts')}
      />
      <Chip
        label={t('participants.archive.archived')}
        isSelected={filter.status === 'archived'}
        onPress={() => toggleStatus('archived')}
      />
    </ChipRow>
  );
}
