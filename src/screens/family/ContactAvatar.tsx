import type { PickupContactSummary } from '@kinlatch/domain/entities/family';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/media/Avatar';
import { useContactPhotoUri } from './useFamilyPhotoUri';

export function ContactAvatar({
  contact,
  size,
}: {
  contact: PickupContactSummary;
  size?: number;
}): ReactElement {
  return <Avatar name={contact.name} photoUri={useContactPhotoUri(contact)} size={size} />;
}
