import type { Membership } from '@kinlatch/domain/entities/membership';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { SearchField } from '../../components/inputs/SearchField';
import { VirtualList } from '../../components/lists/VirtualList';
import { Sheet } from '../../components/sheets/Sheet';
import { useTranslation } from '../../i18n/use-translation';
import { MemberRow } from '../members/MemberRow';
import { NoMemberMatches } from '../members/NoMemberMatches';
import { useMemberSearch } from '../members/useMemberSearch';

interface TeamMemberSheetProps {
  staff: readonly Membership[];
  selectedUserIds: readonly string[];
  onToggle: (userId: string) => void;
  onClose: () => void;
}

export function TeamMemberSheet({
  staff,
  selectedUserIds,
  onToggle,
  onClose,
}: TeamMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const members = useMemberSearch(staff, searchText);
  return (
    <Sheet
      title={t('volunteers.teams.choose')}
      subtitle={t('volunteers.teams.memberCount', { count: selectedUserIds.length })}
      layout="fixed"
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SearchField
        placeholder={t('members.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <VirtualList
        items={members}
        renderItem={member => (
          <MemberRow
            membership={member}
            selection={{ role: 'checkbox', isSelected: selectedUserIds.includes(member.userId) }}
            onPress={() => onToggle(member.userId)}
          />
        )}
        empty={<NoMemberMatches onClear={() => setSearchText('')} />}
      />
    </Sheet>
  );
}
