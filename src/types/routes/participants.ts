import type { Group } from '@kinlatch/domain/entities/participant';

export type ParticipantsRoutes = {
  ParticipantDetail: { participantId: string };
  ParticipantEdit: { participantId: string } | undefined;
  Groups: undefined;
  GroupEdit: { group: Group } | undefined;
};
