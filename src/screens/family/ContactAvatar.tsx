import type { PickupContactSummary } from '@kinlatch/domain/entities/family';
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { PersonAvatar } from '../shared/PersonAvatar';
import { FamilyAvatar } from './FamilyAvatar';

/** A joined contact's photo can belong to their membership, which only staff read from Firestore. */
export function ContactAvatar({
  contact,
  size,
}: {
  contact: PickupContactSummary;
  size?: number;
}): ReactElement {
  const { isStaff } = useSession();
  const {
    name,
    photoId,
    memberStatus,
    participantIds: [participantId = ''],
  } = contact;
  return isStaff || memberStatus === null ? (
    <PersonAvatar name={name} photoId={photoId} size={size} />
  ) : (
    <FamilyAvatar name={name} photoId={photoId} size={size} participantId={participantId} />
  );
}
