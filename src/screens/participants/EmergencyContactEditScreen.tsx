import { getFullName } from '@kinlatch/domain/entities/participant';
import { sortByPriority } from '@kinlatch/domain/rules/participant-contacts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { EmergencyContactForm } from './contacts/EmergencyContactForm';
import { useContactsView, useParticipant } from './useParticipant';

export function EmergencyContactEditScreen({
  route,
}: ScreenProps<'EmergencyContactEdit'>): ReactElement {
  const { participantId, contact } = route.params;
  const participant = useParticipant(participantId).data;
  return (
    <QueryScreen query={useContactsView(participantId)}>
      {({ emergencyContacts }) => (
        <EmergencyContactForm
          participantId={participantId}
          participantName={participant ? getFullName(participant) : ''}
          contact={contact}
          otherNames={sortByPriority(emergencyContacts)
            .filter(({ id }) => id !== contact?.id)
            .map(({ name }) => name)}
        />
      )}
    </QueryScreen>
  );
}
