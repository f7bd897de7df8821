import type {
  PickupCredential,
  PickupRefusal,
  PickupVerification,
  VerifiedParticipant,
} from '@kinlatch/domain/contracts/pickup-verification';

export type PickupRoutes = {
  Scanner: undefined;
  PickupSearch: undefined;
  PinEntry: { attendanceId: string };
  PickupVerify: { credential: PickupCredential; verification: PickupVerification };
  PickupRefused: { refusal: PickupRefusal };
  PickupComplete: {
    outcome: 'released' | 'overridden' | 'queued';
    collectorName: string;
    participants: Pick<VerifiedParticipant, 'firstName' | 'lastName' | 'photoId'>[];
  };
  PickupAlert: { attendanceId: string };
  Override: { attendanceId: string };
  OverrideReview: { requestId: string };
  RestrictionEdit: { participantId: string; restrictionId?: string };
};
