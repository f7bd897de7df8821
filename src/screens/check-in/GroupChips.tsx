import type { Group } from '@kinlatch/domain/entities/participant';
import type { ReactElement } from 'react';
import { Chip } from '../../components/inputs/Chip';

interface GroupChipsProps {
  allLabel: string;
  groups: readonly Group[];
  /** Null selects every group. */
  groupId: string | null;
  onChange: (groupId: string | null) => void;
}

/** The chips of a group filter, for a ChipRow. */
export function GroupChips({ allLabel, groups, groupId, onChange }: GroupChipsProps): ReactElement {
  return (
    <>
      <Chip label={allLabel} isSelected={groupId === null} onPress={() => onChange(null)} />
      {groups.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === groupId} onPress={() => onChange(id)} />
      ))}
    </>
  );
}
