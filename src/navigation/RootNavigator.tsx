import type { Role } from '@kinlatch/domain/entities/membership';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useContext } from 'react';
import { useScope } from '../hooks/useScope';
import { SessionContext } from '../hooks/useSession';
import { useStoredValue } from '../hooks/useStoredValue';
import { HAS_SEEN_ONBOARDING_KEY } from '../services/storage/device-keys';
import type { RootRoutes, RouteName } from '../types/navigation';
import type { RouteDefinition } from './route-table';
import { routes } from './routes/all-routes';
import { SessionEffects } from './SessionEffects';

const Stack = createNativeStackNavigator<RootRoutes>();

type RootStack = typeof Stack;

// Types `useNavigation` throughout the app.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

type AnyRoute = RouteDefinition<object>;
type Audience = 'signed_out' | 'signed_in' | Role;

function isRouteAvailable({ access }: AnyRoute, audience: Audience): boolean {
  if (access === 'signed_in') {
    return audience !== 'signed_out';
  }
  return access === 'signed_out' ? audience === access : access.some(role => role === audience);
}

function getInitialRoute(audience: Audience, hasSeenOnboarding: boolean): RouteName {
  if (audience === 'signed_out') {
    return hasSeenOnboarding ? 'SignIn' : 'Onboarding';
  }
  return audience === 'signed_in' ? 'OrgPicker' : 'Tabs';
}

export function RootNavigator(): ReactElement {
  const { userId } = useScope();
  const session = useContext(SessionContext);
  const [hasSeenOnboarding] = useStoredValue(HAS_SEEN_ONBOARDING_KEY);
  const audience = session?.membership.role ?? (userId === null ? 'signed_out' : 'signed_in');
  const availableRoutes = (Object.entries(routes) as [RouteName, AnyRoute][]).filter(([, route]) =>
    isRouteAvailable(route, audience),
  );

  return (
    <>
      <Stack.Navigator
        initialRouteName={getInitialRoute(audience, hasSeenOnboarding)}
        screenOptions={{ headerShown: false }}
      >
        {availableRoutes.map(([name, { component, slidesUp }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={
              slidesUp
                ? { animation: 'slide_from_bottom', animationDuration: 200, gestureEnabled: false }
                : undefined
            }
          />
        ))}
      </Stack.Navigator>
      {session && <SessionEffects />}
    </>
  );
}
