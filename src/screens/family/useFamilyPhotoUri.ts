import type { ActionOutput } from '@kinlatch/domain/actions';
import type { PickupContactSummary } from '@kinlatch/domain/entities/family';
import { useActionQuery } from '../../hooks/useActionQuery';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useSession } from '../../hooks/useSession';
import { useStoredFallback } from '../../hooks/useStoredFallback';
import { toPhotoUri } from '../../services/photos/photo-cache';

/** A photo that the user may see through `participantId`, but may not read from Firestore. */
export function useFamilyPhotoUri(participantId: string, photoId: string | null): string | null {
  const storageName = `familyPhoto/${photoId}`;
  // Photos are immutable, so a stored copy needs no request.
  const storedPhoto = useStoredFallback<ActionOutput<'getFamilyPhoto'>>(undefined, storageName);
  const { data: photo = storedPhoto } = useActionQuery(
    'getFamilyPhoto',
    photoId === null || storedPhoto ? null : { participantId, photoId },
    { storageName },
  );
  return photo ? toPhotoUri(photo.jpegBase64) : null;
}

/** A linked contact's photo can belong to their membership, which only staff read from Firestore. */
export function useContactPhotoUri(contact: PickupContactSummary | undefined): string | null {
  const { photoId = null, memberStatus = null, participantIds = [] } = contact ?? {};
  const isReadable = useSession().isStaff || memberStatus === null;
  const documentUri = usePhotoUri(isReadable ? photoId : null);
  return useFamilyPhotoUri(participantIds[0] ?? '', isReadable ? null : photoId) ?? documentUri;
}
