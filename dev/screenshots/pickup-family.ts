import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { getPickupCodeId } from '@kinlatch/domain/entities/pickup';
import { saveContacts } from '../../functions/src/contacts/save-contacts';
import { readDocument, runInOrganisation, type TestMember } from '../factories/organisations';
import type { DemoChurch } from '../seed/seed-church';

/** Checks Mia and Leo in, unless they are already, and returns the id of Mia's attendance. */
export async function checkInSiblings({
  volunteer,
  mia,
  leo,
  openEvent,
}: DemoChurch): Promise<string> {
  await volunteer.call('checkInParticipants', {
    eventId: openEvent.id,
    participantIds: [mia.id, leo.id],
  });
  return getAttendanceId(openEvent.id, mia.id);
}

export async function readToken(church: DemoChurch, { userId }: TestMember): Promise<string> {
  const codeId = getPickupCodeId(church.openEvent.id, userId);
  return (await readDocument(church, 'pickupCodes', codeId))?.qrToken ?? '';
}

/** Sets the last day on which the participant's pickup contacts may collect. */
export function setContactsValidTo(
  church: DemoChurch,
  participantId: string,
  validTo: string,
): Promise<void> {
  return runInOrganisation(church, async context => {
    const contacts = await context.store.getOrRefuse('participantContacts', participantId);
    const pickupContacts = contacts.pickupContacts.map(contact => ({ ...contact, validTo }));
    await saveContacts(context, { ...contacts, pickupContacts });
  });
}
