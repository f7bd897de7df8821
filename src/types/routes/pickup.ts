export type PickupRoutes = {
  Scanner: undefined;
  PinEntry: { attendanceId: string };
  PickupAlert: { attendanceId: string };
  OverrideReview: { requestId: string };
};
