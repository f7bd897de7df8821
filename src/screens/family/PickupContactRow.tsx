import type { PickupContactSummary } from '@kinlatch/domain/entities/family';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { CallButton } from '../shared/CallButton';
import { ContactAvatar } from './ContactAvatar';
import { useValidityBadge } from './useValidityBadge';

interface PickupContactRowProps {
  contact: PickupContactSummary;
  onPress?: () => void;
}

export function PickupContactRow({ contact, onPress }: PickupContactRowProps): ReactElement {
  return (
    <ListRow
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={contact.relation}
      badge={useValidityBadge(contact)}
      trailing={<CallButton name={contact.name} phone={contact.phone} />}
      onPress={onPress}
    />
  );
}
