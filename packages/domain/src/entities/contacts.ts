import type { RosterEntity } from './base';
import type { MembershipStatus } from './membership';

/** An adult who can collect a participant, optionally linked to a member. */
export interface CollectorRecord {
  id: string;
  name: string;
  phone: string;
  relation: string;
  email: string | null;
  photoId: string | null;
  userId: string | null;
  /** Copy of the linked membership's status, updated in the transaction that changes it. */
  memberStatus: MembershipStatus | null;
}

export interface Guardianship extends CollectorRecord {
  isPrimary: boolean;
}

export interface PickupContact extends CollectorRecord {
  validFrom: string;
  /** Inclusive, compared in the organisation's time zone. */
  validTo: string | null;
  active: boolean;
  addedBy: string;
  /**
   * True once the linked member has accepted an invitation as this contact. Only then does the record
   * follow their profile, because any guardian can link a member and read the record.
   */
  isAccepted: boolean;
}

export interface EmergencyContact {
  id: string;
  name: string;
  phone: string;
  relation: string;
  priority: number;
}

export interface PickupRestriction {
  id: string;
  name: string;
  phone: string | null;
  userId: string | null;
  photoId: string | null;
  /** Inclusive, compared in the organisation's time zone. */
  validTo: string | null;
}

/** Every adult on record for one participant. `id` is the participant's id. */
export interface ParticipantContacts extends RosterEntity {
  guardians: Guardianship[];
  emergencyContacts: EmergencyContact[];
  pickupContacts: PickupContact[];
  restrictions: PickupRestriction[];
  /** The `userId` of every guardian and pickup contact, for `array-contains` queries. */
  linkedUserIds: string[];
  /** Derived like `linkedUserIds`, because Firestore cannot filter on a field inside an array. */
  guardianPhones: string[];
  hasRestrictions: boolean;
}

export function buildEmptyContacts(orgId: string, participantId: string): ParticipantContacts {
  return {
    id: participantId,
    orgId,
    guardians: [],
    emergencyContacts: [],
    pickupContacts: [],
    restrictions: [],
    linkedUserIds: [],
    guardianPhones: [],
    hasRestrictions: false,
    deletedAt: null,
  };
}
