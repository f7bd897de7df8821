import type { RestrictionSummary } from '../contracts/pickup-verification';
import type { Guardianship, ParticipantContacts, PickupRestriction } from '../entities/contacts';
import { isSameName } from '../text';
import {
  type Collector,
  listActiveRestrictions,
  listCollectors,
  matchesRestriction,
  type PersonIdentity,
} from './collectors';

/** The guardians and pickup contacts to whom `restriction` applies, guardians first. */
export function listRestrictedCollectors(
  contacts: ParticipantContacts,
  restriction: PersonIdentity,
): Collector[] {
  return listCollectors(contacts).filter(collector => matchesRestriction(restriction, collector));
}

/**
 * Finds a guardian who would be restricted only because they share the restricted person's phone.
 * A phone that matches one guardian and nothing else on record identifies that guardian, whose
 * name may be spelled differently.
 */
export function findGuardianSharingPhone(
  contacts: ParticipantContacts,
  restriction: PersonIdentity,
): Guardianship | undefined {
  const identified = listRestrictedCollectors(contacts, { ...restriction, phone: null });
  const [first, ...others] = contacts.guardians.filter(
    guardian => guardian.phone === restriction.phone && !identified.includes(guardian),
  );
  if (!first) {
    return undefined;
  }
  const namesAnotherPerson = restriction.userId !== null || identified.length > 0;
  const isAmbiguous = others.some(({ name }) => !isSameName(name, first.name));
  return namesAnotherPerson || isAmbiguous ? first : undefined;
}

/** A restriction without a photo uses the one on the person's record. */
export function getRestrictionPhotoId(
  contacts: ParticipantContacts,
  restriction: PickupRestriction,
): string | null {
  const [record] = listRestrictedCollectors(contacts, { ...restriction, phone: null });
  return restriction.photoId ?? record?.photoId ?? null;
}

/** What staff see of the active restrictions at pickup. */
export function summariseRestrictions(
  contacts: ParticipantContacts,
  today: string,
): RestrictionSummary[] {
  return listActiveRestrictions(contacts, today).map(restriction => ({
    id: restriction.id,
    name: restriction.name,
    validTo: restriction.validTo,
    photoId: getRestrictionPhotoId(contacts, restriction),
  }));
}
