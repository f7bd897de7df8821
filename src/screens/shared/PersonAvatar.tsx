import type { ReactElement } from 'react';
import { Avatar, type AvatarProps } from '../../components/media/Avatar';
import { usePhotoUri } from '../../hooks/usePhotoUri';

export function PersonAvatar({
  photoId,
  ...props
}: Omit<AvatarProps, 'photoUri'> & { photoId: string | null }): ReactElement {
  return <Avatar {...props} photoUri={usePhotoUri(photoId)} />;
}
