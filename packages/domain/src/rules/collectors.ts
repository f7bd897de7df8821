import type {
  Guardianship,
  ParticipantContacts,
  PickupContact,
  PickupRestriction,
} from '../entities/contacts';
import type { Membership } from '../entities/membership';
import { isPresent, removeDuplicates } from '../lists';
import { isSameName } from '../text';

export type Collector = Guardianship | PickupContact;

export interface PersonIdentity {
  name: string;
  phone: string | null;
  userId: string | null;
}

export type CollectorDenial =
  'restricted' | 'suspended' | 'inactive' | 'not_yet_valid' | 'validity_ended';

export function getMemberIdentity({ userId, displayName, phone }: Membership): PersonIdentity {
  return { userId, name: displayName, phone };
}

export function isPickupContact(collector: Collector): collector is PickupContact {
  return 'validFrom' in collector;
}

export function listActiveRestrictions(
  contacts: ParticipantContacts,
  today: string,
): PickupRestriction[] {
  return contacts.restrictions.filter(({ validTo }) => validTo === null || validTo >= today);
}

/** Any one of `userId`, name and phone is a match, so that a new account or number does not evade a restriction. */
export function matchesRestriction(restriction: PersonIdentity, person: PersonIdentity): boolean {
  if (restriction.userId !== null && restriction.userId === person.userId) {
    return true;
  }
  return (
    isSameName(restriction.name, person.name) ||
    (restriction.phone !== null && restriction.phone === person.phone)
  );
}

export function isRestricted(
  contacts: ParticipantContacts,
  person: PersonIdentity,
  today: string,
): boolean {
  return listActiveRestrictions(contacts, today).some(restriction =>
    matchesRestriction(restriction, person),
  );
}

/** Returns why `collector` may not collect the participant on `today`, or null when they may. */
export function getCollectorDenial(
  contacts: ParticipantContacts,
  collector: Collector,
  today: string,
): CollectorDenial | null {
  if (isRestricted(contacts, collector, today)) {
    return 'restricted';
  }
  if (collector.memberStatus === 'suspended') {
    return 'suspended';
  }
  if (!isPickupContact(collector)) {
    return null;
  }
  if (!collector.active) {
    return 'inactive';
  }
  if (today < collector.validFrom) {
    return 'not_yet_valid';
  }
  return collector.validTo !== null && today > collector.validTo ? 'validity_ended' : null;
}

/** True when `collector` may collect the participant on some date from `firstDate` to `lastDate`. */
export function isAuthorisedBetween(
  contacts: ParticipantContacts,
  collector: Collector,
  firstDate: string,
  lastDate: string,
): boolean {
  const startsLater = isPickupContact(collector) && collector.validFrom > firstDate;
  const date = startsLater ? collector.validFrom : firstDate;
  return date <= lastDate && getCollectorDenial(contacts, collector, date) === null;
}

export function listCollectors(contacts: ParticipantContacts): Collector[] {
  return [...contacts.guardians, ...contacts.pickupContacts];
}

/** For an override, which gives only a name: that of a restriction, or of a record that one applies to. */
export function isRestrictedName(
  contacts: ParticipantContacts,
  name: string,
  today: string,
): boolean {
  const records = listCollectors(contacts).filter(collector => isSameName(collector.name, name));
  return [{ name, phone: null, userId: null }, ...records].some(person =>
    isRestricted(contacts, person, today),
  );
}

export function listAuthorisedCollectors(
  contacts: ParticipantContacts,
  today: string,
): Collector[] {
  return listCollectors(contacts).filter(
    collector => getCollectorDenial(contacts, collector, today) === null,
  );
}

export function listUserIds(records: readonly { userId: string | null }[]): string[] {
  return removeDuplicates(records.map(({ userId }) => userId).filter(isPresent));
}

export function listUnrestrictedGuardians(
  contacts: ParticipantContacts,
  today: string,
): Guardianship[] {
  return contacts.guardians.filter(guardian => !isRestricted(contacts, guardian, today));
}

/** Guardians who have joined and are not restricted: those who may act for the participant and be told about them. */
export function listActiveGuardianUserIds(contacts: ParticipantContacts, today: string): string[] {
  return listUserIds(
    listUnrestrictedGuardians(contacts, today).filter(
      ({ memberStatus }) => memberStatus === 'active',
    ),
  );
}
