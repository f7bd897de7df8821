import type { EmergencyContact, Guardianship } from '@kinlatch/domain/entities/contacts';
import type { Group } from '@kinlatch/domain/entities/participant';

export type ParticipantsRoutes = {
  ParticipantDetail: { participantId: string };
  /** Without `participantId` it adds a participant, who inherits the contacts of `siblingId`. */
  ParticipantEdit: { participantId?: string; siblingId?: string } | undefined;
  GuardianEdit: { participantId: string; guardian?: Guardianship };
  EmergencyContactEdit: { participantId: string; contact?: EmergencyContact };
  Groups: undefined;
  GroupEdit: { group: Group } | undefined;
};
