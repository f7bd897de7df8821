import type { ChildIdentity } from '@kinlatch/domain/entities/family';
import { getFullName } from '@kinlatch/domain/entities/participant';
import type { ReactElement } from 'react';
import type { AvatarProps } from '../../components/media/Avatar';
import { useFamily } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import { PersonAvatar } from '../shared/PersonAvatar';
import { FamilyAvatar } from './FamilyAvatar';

interface ChildAvatarProps extends Pick<AvatarProps, 'size' | 'isPresent'> {
  child: ChildIdentity;
}

export function ChildAvatar({ child, ...props }: ChildAvatarProps): ReactElement {
  const { isStaff } = useSession();
  const isOwnChild = useFamily().data?.children.some(
    ({ id, isGuardian }) => id === child.id && isGuardian,
  );
  const avatarProps = { ...props, name: getFullName(child), photoId: child.photoId };
  return isStaff || isOwnChild ? (
    <PersonAvatar {...avatarProps} />
  ) : (
    <FamilyAvatar {...avatarProps} participantId={child.id} />
  );
}
