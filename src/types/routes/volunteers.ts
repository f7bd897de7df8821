export type VolunteersRoutes = {
  Members: undefined;
  MemberDetail: { userId: string };
  InviteMember: undefined;
  Volunteers: { eventId: string } | undefined;
  VolunteerDetail: { userId: string };
  TeamDetail: { teamId: string };
  TeamEdit: { teamId: string } | undefined;
  DutyDetail: { dutyId: string };
  /** Edits `dutyId`, or else creates a duty in `teamId`. */
  DutyEdit: { eventId: string; dutyId?: string; teamId?: string | null };
  DutySuggestions: { eventId: string };
  MyDuties: undefined;
};
