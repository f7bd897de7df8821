import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { ParticipantDetail } from './detail/ParticipantDetail';
import { useParticipant } from './useParticipant';

export function ParticipantDetailScreen({ route }: ScreenProps<'ParticipantDetail'>): ReactElement {
  return (
    <QueryScreen query={useParticipant(route.params.participantId)}>
      {participant => <ParticipantDetail key={participant.id} participant={participant} />}
    </QueryScreen>
  );
}
