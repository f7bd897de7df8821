import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Chip, ChipRow } from '../../../components/inputs/Chip';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useGroups } from '../../../hooks/useGroups';
import { useTranslation } from '../../../i18n/use-translation';
import type { RosterFilter, RosterStatus } from './filter-participants';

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
  const [isGroupSheetOpen, setIsGroupSheetOpen] = useState(false);
  const allGroupsLabel = t('participants.list.allGroups');
  const needsContactsLabel = t('participants.list.needsContacts');

  function toggleStatus(status: RosterStatus): void {
    onChange({ ...filter, status: filter.status === status ? 'active' : status });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={groups.find(({ id }) => id === filter.groupId)?.name ?? allGroupsLabel}
          isSelected={filter.groupId !== null}
          trailingIcon={ChevronDown}
          onPress={() => setIsGroupSheetOpen(true)}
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
      {isGroupSheetOpen && (
        <OptionSheet
          title={t('participants.list.filterByGroup')}
          options={[
            { value: null, label: allGroupsLabel },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.groupId}
          onSelect={groupId => onChange({ ...filter, groupId })}
          onClose={() => setIsGroupSheetOpen(false)}
        />
      )}
    </>
  );
}
