import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES } from '@kinlatch/domain/entities/membership';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import { EventEditScreen } from '../../screens/events/EventEditScreen';
import { EventsScreen } from '../../screens/events/EventsScreen';
import { CreateOrganisationScreen } from '../../screens/onboarding/CreateOrganisationScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import type { RouteTable } from '../route-table';

export const eventsRoutes: RouteTable = {
  Onboarding: { component: OnboardingScreen, access: 'signed_out' },
  CreateOrganisation: { component: CreateOrganisationScreen, access: 'signed_in' },
  Events: { component: EventsScreen, access: STAFF_ROLES },
  EventDetail: { component: EventDetailScreen, access: ALL_ROLES },
  EventEdit: { component: EventEditScreen, access: ADMIN_ROLES },
};
