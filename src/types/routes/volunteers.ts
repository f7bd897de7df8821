export type VolunteersRoutes = {
  Members: undefined;
  InviteMember: undefined;
  Volunteers: { eventId: string } | undefined;
  MyDuties: undefined;
};
