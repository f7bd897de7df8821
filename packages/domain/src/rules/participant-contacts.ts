import type { EmergencyContact, Guardianship, ParticipantContacts } from '../entities/contacts';
import { sortByKey, upsertById } from '../lists';
import { isSameName } from '../text';
import {
  getCollectorDenial,
  isRestricted,
  listActiveRestrictions,
  listUnrestrictedGuardians,
} from './collectors';

export interface VisibleEmergencyContact extends Omit<EmergencyContact, 'phone'> {
  /** Null when the number is another guardian's. */
  phone: string | null;
}

/** The guardians and emergency contacts that one user may see. */
export interface ContactsView {
  guardians: Guardianship[];
  emergencyContacts: VisibleEmergencyContact[];
}

/** A guardian sees their own record and the emergency contacts, but no other guardian's details. */
export function getGuardianView(contacts: ParticipantContacts, userId: string): ContactsView {
  const guardians = contacts.guardians.filter(guardian => guardian.userId === userId);
  const isOtherGuardianPhone = (phone: string): boolean =>
    contacts.guardians.some(guardian => guardian.phone === phone) &&
    !guardians.some(guardian => guardian.phone === phone);
  return {
    guardians,
    emergencyContacts: contacts.emergencyContacts.map(contact =>
      isOtherGuardianPhone(contact.phone) ? { ...contact, phone: null } : contact,
    ),
  };
}

/** True while a participant lacks the guardian or the emergency contact that check-in requires. */
export function isMissingContacts(contacts: ContactsView | undefined): boolean {
  return !contacts || contacts.guardians.length === 0 || contacts.emergencyContacts.length === 0;
}

/** Leaves exactly one primary guardian, first in the list. Without one, the first guardian becomes primary. */
function assignPrimaryGuardian(guardians: readonly Guardianship[]): Guardianship[] {
  return sortByKey(guardians, ({ isPrimary }) => (isPrimary ? 0 : 1)).map((guardian, index) => ({
    ...guardian,
    isPrimary: index === 0,
  }));
}

export function upsertGuardian(
  guardians: readonly Guardianship[],
  guardian: Guardianship,
): Guardianship[] {
  const others = guardians.filter(({ id }) => id !== guardian.id);
  if (guardian.isPrimary) {
    return assignPrimaryGuardian([guardian, ...others]);
  }
  return others.some(({ isPrimary }) => isPrimary)
    ? upsertById(guardians, guardian)
    : assignPrimaryGuardian([...others, guardian]);
}

export function hasJoined({ memberStatus }: Guardianship): boolean {
  return memberStatus === 'active' || memberStatus === 'suspended';
}

function isSamePerson(first: Guardianship, second: Guardianship): boolean {
  return (
    (first.userId !== null && first.userId === second.userId) ||
    (first.phone === second.phone && isSameName(first.name, second.name))
  );
}

/** Two records are one guardian when they link the same member, or have the same name and phone. */
export function haveCommonGuardian(
  first: readonly Guardianship[],
  second: readonly Guardianship[],
): boolean {
  return first.some(guardian => second.some(other => isSamePerson(guardian, other)));
}

export function sortByPriority<Contact extends { priority: number }>(
  contacts: readonly Contact[],
): Contact[] {
  return sortByKey(contacts, ({ priority }) => priority);
}

function renumberPriorities(contacts: readonly EmergencyContact[]): EmergencyContact[] {
  return contacts.map((contact, index) => ({ ...contact, priority: index + 1 }));
}

/** Puts `contact` at the position that its `priority` names, and numbers the list from 1. */
export function upsertEmergencyContact(
  contacts: readonly EmergencyContact[],
  contact: EmergencyContact,
): EmergencyContact[] {
  const others = sortByPriority(contacts.filter(({ id }) => id !== contact.id));
  const index = Math.max(contact.priority - 1, 0);
  return renumberPriorities([...others.slice(0, index), contact, ...others.slice(index)]);
}

/** Removes the contacts that have one of `ids`. Restrictions are never removed. */
export function excludeContacts(
  contacts: ParticipantContacts,
  ids: readonly string[],
): ParticipantContacts {
  return {
    ...contacts,
    guardians: excludeGuardians(contacts.guardians, ids),
    emergencyContacts: excludeEmergencyContacts(contacts.emergencyContacts, ids),
    pickupContacts: contacts.pickupContacts.filter(({ id }) => !ids.includes(id)),
  };
}

export function excludeGuardians(
  guardians: readonly Guardianship[],
  ids: readonly string[],
): Guardianship[] {
  return assignPrimaryGuardian(guardians.filter(({ id }) => !ids.includes(id)));
}

export function excludeEmergencyContacts(
  contacts: readonly EmergencyContact[],
  ids: readonly string[],
): EmergencyContact[] {
  return renumberPriorities(sortByPriority(contacts.filter(({ id }) => !ids.includes(id))));
}

/** What a new sibling inherits: the active restrictions, and every contact who is neither restricted nor lapsed. */
export function getInheritedContacts(
  contacts: ParticipantContacts,
  today: string,
): ParticipantContacts {
  return {
    ...contacts,
    guardians: listUnrestrictedGuardians(contacts, today),
    emergencyContacts: sortByPriority(contacts.emergencyContacts).filter(
      contact => !isRestricted(contacts, { ...contact, userId: null }, today),
    ),
    pickupContacts: contacts.pickupContacts.filter(contact => {
      const denial = getCollectorDenial(contacts, contact, today);
      return denial === null || denial === 'not_yet_valid';
    }),
    restrictions: listActiveRestrictions(contacts, today),
  };
}
