import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import type { RouteTable } from '../route-table';

export const eventsRoutes: RouteTable = {
  Onboarding: { component: OnboardingScreen, access: 'signed_out' },
};
