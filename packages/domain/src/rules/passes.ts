import type { ChildVisit, FamilyChild, PassState, PickupPass } from '../entities/family';
import { sortByKey } from '../lists';

/** A stored pass can expire after the server last described it. */
export function getPassState({ state, expiresAt }: PickupPass, now: number): PassState {
  return state === 'active' && now >= expiresAt ? 'expired' : state;
}

/** "482917" becomes "482 917". */
export function formatPin(pin: string): string {
  return `${pin.slice(0, 3)} ${pin.slice(3)}`;
}

/** The first names of the children that the pass can still release. */
export function listWaitingNames({ children }: PickupPass): string[] {
  return children.filter(child => child.checkedOutAt === null).map(child => child.firstName);
}

/** An attendance on `pass` through which the user may regenerate it, or undefined when they are no guardian on it. */
export function findRenewableAttendanceId(
  pass: PickupPass,
  children: readonly FamilyChild[],
): string | undefined {
  const ownIds = children.filter(({ isGuardian }) => isGuardian).map(({ id }) => id);
  return pass.children.find(({ id, checkedOutAt }) => checkedOutAt === null && ownIds.includes(id))
    ?.attendanceId;
}

/** The visit that decides a child's status: an open one, else the one that ended last. */
export function getCurrentVisit({ visits }: FamilyChild): ChildVisit | undefined {
  return sortByKey(visits, ({ checkedOutAt }) => checkedOutAt ?? Infinity).pop();
}
