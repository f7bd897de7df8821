import type { Membership } from '../entities/membership';
import { getPhoneSuffix } from '../phone';
import { isSameName, normaliseText } from '../text';

/** "Sam" and "Sam Whitlock" can be one person, but "Sam Whitlock" and "Sam Reyes" cannot. */
function areCompatibleNames(first: string, second: string): boolean {
  const firstWords = normaliseText(first).split(' ');
  const secondWords = normaliseText(second).split(' ');
  return (
    isSameName(first, second) ||
    firstWords.every(word => secondWords.includes(word)) ||
    secondWords.every(word => firstWords.includes(word))
  );
}

/**
 * True when the email that was typed for `adult` belongs to a member who has neither their name nor
 * their phone. An invitee is exempt, because accepting the invitation requires the phone suffix.
 */
export function isAnotherMember(
  member: Membership,
  adult: { name: string; phone: string },
): boolean {
  const hasSamePhone =
    member.phone !== null && getPhoneSuffix(member.phone) === getPhoneSuffix(adult.phone);
  return (
    member.status !== 'invited' &&
    !hasSamePhone &&
    !areCompatibleNames(member.displayName, adult.name)
  );
}
