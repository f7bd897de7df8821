import { DAY_MS } from '../time';

/** The collections that a staff phone keeps. */
export const ROSTER_COLLECTIONS = ['participants', 'participantContacts', 'attendances'] as const;
export type RosterCollection = (typeof ROSTER_COLLECTIONS)[number];

/** How long after an event's end its finished attendances stay on the phone. */
export const ATTENDANCE_WINDOW_MS = DAY_MS;
