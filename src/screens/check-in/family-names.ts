import type { Guardianship } from '@kinlatch/domain/entities/contacts';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { listUnrestrictedGuardians } from '@kinlatch/domain/rules/collectors';
import type { RosterEntry } from '@kinlatch/domain/rules/station';
import type { Translate } from '../../i18n/use-translation';

export function getGivenName({ name }: { name: string }): string {
  return name.split(' ')[0] ?? name;
}

export function listFirstNames(entries: readonly RosterEntry[]): string[] {
  return entries.map(({ participant }) => participant.firstName);
}

/** "Rivera family", or the full name of an only child. */
export function getFamilyTitle(t: Translate, entries: readonly RosterEntry[]): string {
  const [first] = entries;
  if (first && entries.length === 1) {
    return getFullName(first.participant);
  }
  const lastNames = removeDuplicates(entries.map(({ participant }) => participant.lastName));
  return t('checkIn.family.title', { lastNames: lastNames.join(' / ') });
}

/** Each unrestricted guardian of `entries`, once. */
export function listFamilyGuardians(
  entries: readonly RosterEntry[],
  today: string,
): Guardianship[] {
  const guardians = entries.flatMap(({ contacts }) =>
    contacts ? listUnrestrictedGuardians(contacts, today) : [],
  );
  return guardians.filter(
    (guardian, index) => guardians.findIndex(({ name }) => name === guardian.name) === index,
  );
}
