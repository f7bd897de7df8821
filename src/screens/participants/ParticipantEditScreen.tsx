import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { ParticipantForm } from './form/ParticipantForm';
import { useParticipant } from './useParticipant';

export function ParticipantEditScreen({ route }: ScreenProps<'ParticipantEdit'>): ReactElement {
  const { participantId, siblingId } = route.params ?? {};
  const sourceId = participantId ?? siblingId ?? null;
  const query = useParticipant(sourceId);

  if (sourceId === null) {
    return <ParticipantForm />;
  }
  return (
    <QueryScreen key={sourceId} query={query}>
      {source =>
        participantId === undefined ? (
          <ParticipantForm sibling={source} />
        ) : (
          <ParticipantForm participant={source} />
        )
      }
    </QueryScreen>
  );
}
