export type EventsRoutes = {
  Onboarding: undefined;
  CreateOrganisation: undefined;
  Events: undefined;
  EventDetail: { eventId: string };
  EventEdit: { eventId: string } | undefined;
};
