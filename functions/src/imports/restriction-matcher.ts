import type { PickupRestriction } from '@kinlatch/domain/entities/contacts';
import type { Membership } from '@kinlatch/domain/entities/membership';
import type { ImportedAdult } from '@kinlatch/domain/entities/roster-import';
import { isPresent } from '@kinlatch/domain/lists';
import { getMemberIdentity, type PersonIdentity } from '@kinlatch/domain/rules/collectors';
import { getNameKey } from '@kinlatch/domain/text';

export type MembersByEmail = Map<string, Membership>;

function listIdentityKeys({ name, phone, userId }: PersonIdentity): string[] {
  return [getNameKey(name), phone, userId].filter(isPresent);
}

/** The rule of `matchesRestriction` in constant time for each adult, applied also to the member who has their email. */
export function createRestrictionMatcher(
  restrictions: readonly PickupRestriction[],
  members: MembersByEmail,
): (adult: ImportedAdult) => boolean {
  const restrictedKeys = new Set(restrictions.flatMap(listIdentityKeys));
  return adult => {
    const member = adult.email === null ? undefined : members.get(adult.email);
    return [{ ...adult, userId: null }, member && getMemberIdentity(member)]
      .filter(isPresent)
      .flatMap(listIdentityKeys)
      .some(key => restrictedKeys.has(key));
  };
}
