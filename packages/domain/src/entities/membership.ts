import { normaliseText } from '../text';
import type { TenantEntity } from './base';

export const ALL_ROLES = ['admin', 'volunteer', 'parent', 'pickup_contact'] as const;
export type Role = (typeof ALL_ROLES)[number];
export const ADMIN_ROLES: readonly Role[] = ['admin'];
export const STAFF_ROLES: readonly Role[] = ['admin', 'volunteer'];

export const MEMBERSHIP_STATUSES = ['active', 'invited', 'suspended'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const MAX_PHONE_SUFFIX_TRIES = 5;

export interface Membership extends TenantEntity {
  userId: string;
  authSubject: string;
  email: string;
  role: Role;
  status: MembershipStatus;
  displayName: string;
  /** The normalised `displayName`, because Firestore orders strings by their bytes. */
  sortName: string;
  /** Null while invited: the invitee can read this document, and the phone suffix is their proof of identity. */
  phone: string | null;
  photoId: string | null;
  /** Shown to an invitee, who cannot read the organisation document. */
  organisationName: string;
  requiresPhoneSuffix: boolean;
  failedPhoneTries: number;
  invitedAt: number;
  acceptedAt: number | null;
  /** When the member last stopped being active staff. */
  staffEndedAt: number | null;
}

export function getMembershipId(orgId: string, userId: string): string {
  return `${orgId}_${userId}`;
}

export function isStaffRole(role: Role): boolean {
  return STAFF_ROLES.includes(role);
}

export function isActiveStaff({ role, status }: Membership): boolean {
  return status === 'active' && isStaffRole(role);
}

export function isInvitationLocked({ status, failedPhoneTries }: Membership): boolean {
  return status === 'invited' && failedPhoneTries >= MAX_PHONE_SUFFIX_TRIES;
}

/** ALL_ROLES is ordered from most to least privileged. */
export function getHigherRole(first: Role, second: Role): Role {
  return ALL_ROLES.indexOf(first) <= ALL_ROLES.indexOf(second) ? first : second;
}

type RequiredMembershipFields = Pick<
  Membership,
  'userId' | 'email' | 'displayName' | 'role' | 'invitedAt'
>;

/** Builds an invited membership, with `fields` applied over it. */
export function buildMembership(
  organisation: { id: string; name: string },
  fields: RequiredMembershipFields & Partial<Membership>,
): Membership {
  return {
    id: getMembershipId(organisation.id, fields.userId),
    orgId: organisation.id,
    organisationName: organisation.name,
    authSubject: fields.userId,
    sortName: normaliseText(fields.displayName),
    status: 'invited',
    phone: null,
    photoId: null,
    requiresPhoneSuffix: false,
    failedPhoneTries: 0,
    acceptedAt: null,
    staffEndedAt: null,
    ...fields,
  };
}
