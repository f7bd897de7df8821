import type { ActionOutput } from '@kinlatch/domain/actions';
import type { ReactElement } from 'react';
import { Avatar, type AvatarProps } from '../../components/media/Avatar';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useStoredFallback } from '../../hooks/useStoredFallback';
import { toPhotoUri } from '../../services/photos/photo-cache';

interface FamilyAvatarProps extends Omit<AvatarProps, 'photoUri'> {
  participantId: string;
  photoId: string | null;
}

/** An avatar whose photo the user may see through `participantId`, but may not read from Firestore. */
export function FamilyAvatar({
  participantId,
  photoId,
  ...props
}: FamilyAvatarProps): ReactElement {
  const storageName = `familyPhoto/${photoId}`;
  // Photos are immutable, so a stored copy needs no request.
  const storedPhoto = useStoredFallback<ActionOutput<'getFamilyPhoto'>>(undefined, storageName);
  const { data: photo = storedPhoto } = useActionQuery(
    'getFamilyPhoto',
    photoId === null || storedPhoto ? null : { participantId, photoId },
    { storageName },
  );
  return <Avatar {...props} photoUri={photo ? toPhotoUri(photo.jpegBase64) : null} />;
}
