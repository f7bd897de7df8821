import type { Group } from '@kinlatch/domain/entities/participant';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Chip, ChipRow } from '../../components/inputs/Chip';
import { useTranslation } from '../../i18n/use-translation';

interface GroupChipsProps {
  groups: readonly Group[];
  /** Null selects every group. */
  groupId: string | null;
  onChange: (groupId: string | null) => void;
  allLabel?: string;
  /** Further chips, shown before the groups. */
  children?: ReactNode;
}

export const GroupChips = memo(function GroupChips({
  groups,
  groupId,
  onChange,
  allLabel,
  children,
}: GroupChipsProps): ReactElement {
  const { t } = useTranslation();
  const allOption = { id: null, name: allLabel ?? t('checkIn.room.allGroups') };
  const options = groups.length > 0 ? [allOption, ...groups] : [];
  return (
    <ChipRow>
      {children}
      {options.map(({ id, name }) => (
        <Chip
          key={id ?? 'all'}
          label={name}
          isSelected={id === groupId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
});
