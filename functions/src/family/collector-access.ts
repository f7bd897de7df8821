import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import {
  getMemberIdentity,
  isRestricted,
  listAuthorisedCollectors,
} from '@kinlatch/domain/rules/collectors';
import type { ActionContext } from '../actions/context';
import type { ParticipantRecord } from '../contacts/participant-access';
import { listLinkedContacts } from '../contacts/update-linked-contacts';

/** True when the caller may collect the participant today, as a guardian or a pickup contact. */
export function isAuthorisedCaller(
  { membership, userId, today }: ActionContext,
  contacts: ParticipantContacts,
): boolean {
  return (
    listAuthorisedCollectors(contacts, today).some(collector => collector.userId === userId) &&
    !isRestricted(contacts, getMemberIdentity(membership), today)
  );
}

/** Every participant whom the caller may collect today. */
export async function listCollectableRecords(context: ActionContext): Promise<ParticipantRecord[]> {
  const linkedContacts = await listLinkedContacts(context, context.userId);
  return Promise.all(
    linkedContacts
      .filter(contacts => isAuthorisedCaller(context, contacts))
      .map(async contacts => ({
        contacts,
        participant: await context.store.getOrRefuse('participants', contacts.id),
      })),
  );
}
