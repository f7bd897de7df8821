import type { TenantEntity } from './base';
import type { PickupContact } from './contacts';
import type { Participant } from './participant';

export type ChildIdentity = Pick<Participant, 'id' | 'firstName' | 'lastName' | 'photoId'>;

export function getChildIdentity({ id, firstName, lastName, photoId }: Participant): ChildIdentity {
  return { id, firstName, lastName, photoId };
}

/** What a collector may know about a participant's latest visit to one event. */
export interface ChildVisit {
  attendanceId: string;
  eventId: string;
  eventName: string;
  checkedInAt: number | null;
  checkedOutAt: number | null;
  /** Null for a pickup contact. */
  releasedToName: string | null;
  /** Null unless the user may undo the check-in. */
  undoableUntil: number | null;
}

/** A participant whom the caller may collect today. */
export interface FamilyChild extends ChildIdentity {
  isGuardian: boolean;
  archived: boolean;
  /** Empty for a pickup contact. */
  groupIds: string[];
  /** Open visits, and visits to events that end today or later. */
  visits: ChildVisit[];
}

export type PassState = 'active' | 'locked' | 'expired';

export interface PassChild extends ChildIdentity {
  attendanceId: string;
  checkedOutAt: number | null;
}

/** A pickup code as its holder sees it. A pass exists only while one of its children is checked in. */
export interface PickupPass {
  /** The id of the pickup code. */
  id: string;
  eventId: string;
  eventName: string;
  collectorName: string;
  collectorPhotoId: string | null;
  /** The participants that the pass can still release. */
  participantIds: string[];
  /** Every participant on the pass, released ones included. */
  children: PassChild[];
  pin: string;
  qrToken: string;
  expiresAt: number;
  state: PassState;
}

/** One pickup contact, for all the children whose records of that contact are the same. */
export interface PickupContactSummary extends Omit<
  PickupContact,
  'userId' | 'addedBy' | 'isAccepted'
> {
  participantIds: string[];
}

export interface PickupContactList {
  children: ChildIdentity[];
  contacts: PickupContactSummary[];
}

/** Records that a job finished one step for one event, so that later runs skip the step's reads. */
export interface JobCheckpoint extends TenantEntity {
  /** The participants with a guardian whose reminder was not due yet. */
  deferredParticipantIds: string[];
  purgeAt: number;
}

export interface FamilyCollections {
  jobCheckpoints: JobCheckpoint;
}
