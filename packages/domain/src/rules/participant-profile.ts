import { getFullName, type Group, type Participant } from '../entities/participant';
import { sortByKey } from '../lists';
import { isSameName } from '../text';
import { getAgeInYears } from '../time';

/** The group with the narrowest age range that holds the child's age. Both ends of a range are inclusive. */
export function suggestGroup(
  groups: readonly Group[],
  birthDate: string,
  today: string,
): Group | undefined {
  const age = getAgeInYears(birthDate, today);
  const matches = groups.filter(
    ({ ageMin, ageMax }) =>
      (ageMin !== null || ageMax !== null) && age >= (ageMin ?? 0) && age <= (ageMax ?? Infinity),
  );
  return sortByKey(matches, ({ ageMin, ageMax }) => (ageMax ?? Infinity) - (ageMin ?? 0))[0];
}

/** Other participants, archived ones included, with the name and birth date of `candidate`. */
export function listPossibleDuplicates(
  participants: readonly Participant[],
  candidate: Pick<Participant, 'id' | 'firstName' | 'lastName' | 'birthDate'>,
): Participant[] {
  return participants.filter(
    participant =>
      participant.id !== candidate.id &&
      participant.birthDate === candidate.birthDate &&
      isSameName(getFullName(participant), getFullName(candidate)),
  );
}
