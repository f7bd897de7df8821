export type FamilyRoutes = {
  MyChildren: undefined;
  Pass: undefined;
  PickupContacts: undefined;
  DeskPass: { attendanceId: string };
};
