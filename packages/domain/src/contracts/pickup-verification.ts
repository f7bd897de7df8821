import { z } from 'zod';
import type { PickupRestriction } from '../entities/contacts';
import type { CollectorDenial } from '../rules/collectors';
import { attendanceIdSchema, sixDigitsSchema } from '../schemas/fields';

export const credentialSchema = z.union([
  z.object({ qrToken: z.string().min(1).max(256) }),
  z.object({ attendanceId: attendanceIdSchema, pin: sixDigitsSchema }),
]);
export type PickupCredential = z.output<typeof credentialSchema>;

export interface ParticipantReference {
  attendanceId: string;
  participantId: string;
  firstName: string;
}

export type RestrictionSummary = Pick<PickupRestriction, 'id' | 'name' | 'photoId' | 'validTo'>;

export interface VerifiedParticipant extends ParticipantReference {
  lastName: string;
  photoId: string | null;
  groupIds: string[];
  checkedInAt: number | null;
  restrictions: RestrictionSummary[];
}

export interface PickupVerification {
  collector: { name: string; relation: string; photoId: string | null; validTo: string | null };
  /** Checked in, and allowed to leave with the collector. */
  participants: VerifiedParticipant[];
  /** Checked in and once on the pass, but not allowed to leave with the collector now. */
  deniedParticipants: ParticipantReference[];
}

const VERIFICATION_REASON_CODES = [
  'not_authorised',
  'code_used',
  'code_locked',
  'code_expired',
  'already_released',
] as const;
export type VerificationReasonCode = (typeof VERIFICATION_REASON_CODES)[number];

export type NotAuthorisedCause =
  | CollectorDenial
  | 'unknown_token'
  | 'replaced'
  | 'revoked'
  | 'not_covered'
  | 'no_code'
  | 'wrong_pin'
  | 'ambiguous_pin';

/** The `details` of a refused verification or release. */
export type PickupRefusal = {
  reasonCode: VerificationReasonCode;
  /** The participants whom the refusal concerns. Empty when the credential identifies nobody. */
  participants: ParticipantReference[];
  cause?: NotAuthorisedCause;
  collectorName?: string;
  /** `validFrom` for `not_yet_valid`, and `validTo` for `validity_ended`. */
  validityDate?: string | null;
  releasedToName?: string | null;
  releasedAt?: number | null;
  remainingTries?: number;
};

export function isPickupRefusal(error: { reasonCode: string }): error is PickupRefusal {
  return VERIFICATION_REASON_CODES.some(reasonCode => reasonCode === error.reasonCode);
}
