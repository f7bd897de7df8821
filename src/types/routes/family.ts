import type { ChildIdentity, PickupContactSummary } from '@kinlatch/domain/entities/family';

export type FamilyRoutes = {
  MyChildren: undefined;
  /** Without params: the first pickup pass, or the family check-in code when there is none. */
  Pass: { passId?: string; showsCheckInCode?: boolean } | undefined;
  PickupContacts: undefined;
  PickupContactEdit: {
    contact?: PickupContactSummary;
    childOptions: ChildIdentity[];
    selectedChildIds: string[];
  };
  DeskPass: { attendanceId: string };
};
