import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { isPresent } from '@kinlatch/domain/lists';
import { listActiveRestrictions } from '@kinlatch/domain/rules/collectors';
import { addDays, getStartOfDay } from '@kinlatch/domain/time';
import type { OrgContext } from '../actions/context';
import { saveContacts } from '../contacts/save-contacts';

/** Saves contacts whose active restrictions changed, and records when the next one ends. */
export async function saveRestrictedContacts(
  context: OrgContext,
  contacts: ParticipantContacts,
): Promise<void> {
  const { store, orgId, today, organisation } = context;
  await saveContacts(context, contacts);
  const [earliestValidTo] = listActiveRestrictions(contacts, today)
    .map(({ validTo }) => validTo)
    .filter(isPresent)
    .sort();
  if (earliestValidTo === undefined) {
    store.delete('restrictionExpiries', contacts.id);
  } else {
    const expiresAt = getStartOfDay(addDays(earliestValidTo, 1), organisation.timezone);
    store.set('restrictionExpiries', { id: contacts.id, orgId, expiresAt });
  }
}
