import type { Membership } from '@kinlatch/domain/entities/membership';
import { sortByKey } from '@kinlatch/domain/lists';
import { normaliseText } from '@kinlatch/domain/text';
import { type ReactElement, useMemo } from 'react';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { useAllMembers } from '../../../hooks/useAllMembers';
import { useTranslation } from '../../../i18n/use-translation';
import { PersonAvatar } from '../../shared/PersonAvatar';
import { QueryView } from '../../shared/QueryView';

interface MemberPickerSheetProps {
  onSelect: (member: Membership) => void;
  onClose: () => void;
}

export function MemberPickerSheet({ onSelect, onClose }: MemberPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useAllMembers();
  const members = query.data;
  const title = t('participants.guardians.chooseMember');
  const options = useMemo(
    () =>
      sortByKey(members ?? [], ({ displayName }) => normaliseText(displayName))
        .filter(({ status }) => status !== 'suspended')
        .map(({ userId, displayName, email, photoId }) => ({
          value: userId,
          label: displayName,
          subtitle: email,
          leading: <PersonAvatar name={displayName} photoId={photoId} />,
        })),
    [members],
  );

  function selectMember(userId: string): void {
    const member = members?.find(candidate => candidate.userId === userId);
    if (member) {
      onSelect(member);
    }
  }

  return members ? (
    <OptionSheet
      title={title}
      options={options}
      value={null}
      onSelect={selectMember}
      onClose={onClose}
    />
  ) : (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Sheet>
  );
}
