import type { ChildIdentity } from '@kinlatch/domain/entities/family';
import { getFullName } from '@kinlatch/domain/entities/participant';
import type { ReactElement } from 'react';
import { Avatar, type AvatarProps } from '../../components/media/Avatar';
import { useFamily } from '../../hooks/useFamily';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useSession } from '../../hooks/useSession';
import { useFamilyPhotoUri } from './useFamilyPhotoUri';

interface ChildAvatarProps extends Pick<AvatarProps, 'size' | 'isPresent'> {
  child: ChildIdentity;
}

export function ChildAvatar({ child, ...props }: ChildAvatarProps): ReactElement {
  const { isStaff } = useSession();
  const isOwnChild = useFamily().data?.children.some(
    ({ id, isGuardian }) => id === child.id && isGuardian,
  );
  const isReadable = isStaff || isOwnChild;
  const documentUri = usePhotoUri(isReadable ? child.photoId : null);
  const actionUri = useFamilyPhotoUri(child.id, isReadable ? null : child.photoId);
  return <Avatar {...props} name={getFullName(child)} photoUri={documentUri ?? actionUri} />;
}
