import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { isStaffRole } from '@kinlatch/domain/entities/membership';
import type { Participant } from '@kinlatch/domain/entities/participant';
import {
  getMemberIdentity,
  isRestricted,
  listActiveGuardianUserIds,
} from '@kinlatch/domain/rules/collectors';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';

export type ParticipantRelation = 'admin' | 'staff' | 'guardian';

export interface ParticipantRecord {
  participant: Participant;
  contacts: ParticipantContacts;
}

/** True when the caller has one of `relations` to the participant. A restricted member has none, whatever their role. */
export function hasParticipantAccess(
  { membership, today }: ActionContext,
  contacts: ParticipantContacts,
  relations: readonly ParticipantRelation[],
): boolean {
  const { userId, role } = membership;
  const heldRelations: Record<ParticipantRelation, boolean> = {
    admin: role === 'admin',
    staff: isStaffRole(role),
    guardian: listActiveGuardianUserIds(contacts, today).includes(userId),
  };
  return (
    relations.some(relation => heldRelations[relation]) &&
    !isRestricted(contacts, getMemberIdentity(membership), today)
  );
}

/** Reads a participant and their contacts, refusing a caller who has none of `relations`. */
export async function getAccessibleParticipant(
  context: ActionContext,
  participantId: string,
  relations: readonly ParticipantRelation[],
): Promise<ParticipantRecord> {
  const [participant, contacts] = await Promise.all([
    context.store.getOrRefuse('participants', participantId),
    context.store.getOrRefuse('participantContacts', participantId),
  ]);
  if (!hasParticipantAccess(context, contacts, relations)) {
    throw new RefusalError(
      'forbidden',
      `user ${context.userId} is not ${relations.join(' or ')} of participant ${participantId}`,
    );
  }
  return { participant, contacts };
}
