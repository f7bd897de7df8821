import { getFullName } from '@kinlatch/domain/entities/participant';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { GuardianForm } from './contacts/GuardianForm';
import { useContactsView, useParticipant } from './useParticipant';

export function GuardianEditScreen({ route }: ScreenProps<'GuardianEdit'>): ReactElement {
  const { participantId, guardian } = route.params;
  const participant = useParticipant(participantId).data;
  return (
    <QueryScreen query={useContactsView(participantId)}>
      {({ guardians }) => (
        <GuardianForm
          participantId={participantId}
          participantName={participant ? getFullName(participant) : ''}
          guardian={guardians.find(({ id }) => id === guardian?.id) ?? guardian}
          isOnlyGuardian={guardians.every(({ id }) => id === guardian?.id)}
        />
      )}
    </QueryScreen>
  );
}
