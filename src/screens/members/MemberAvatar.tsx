import type { Membership } from '@kinlatch/domain/entities/membership';
import type { ReactElement } from 'react';
import { PersonAvatar } from '../shared/PersonAvatar';

interface MemberAvatarProps {
  membership: Membership;
  size?: number;
}

export function MemberAvatar({ membership, size }: MemberAvatarProps): ReactElement {
  return <PersonAvatar name={membership.displayName} photoId={membership.photoId} size={size} />;
}
