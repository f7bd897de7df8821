export type CheckInRoutes = {
  RoomList: { eventId: string; showsMedicalOnly?: boolean };
  /** A null `groupId` covers every group. */
  RollCall: { eventId: string; groupId: string | null };
  /** A null `eventId` registers the family without a check-in. */
  FirstVisit: { eventId: string | null };
  Queue: undefined;
  SyncConflict: { alertId: string };
};
