import { getFullName } from '@kinlatch/domain/entities/participant';
import type { RosterEntry } from '@kinlatch/domain/rules/station';
import type { ReactElement } from 'react';
import { PersonAvatar } from '../shared/PersonAvatar';

export function ChildAvatar({
  entry: { participant, attendance },
  size,
}: {
  entry: RosterEntry;
  size?: number;
}): ReactElement {
  return (
    <PersonAvatar
      name={getFullName(participant)}
      photoId={participant.photoId}
      isPresent={attendance?.status === 'checked_in'}
      size={size}
    />
  );
}
