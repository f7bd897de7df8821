export type CheckInRoutes = {
  RoomList: { eventId: string; showsMedicalOnly?: boolean };
  SyncConflict: { alertId: string };
};
