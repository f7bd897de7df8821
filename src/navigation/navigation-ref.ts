import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from '../types/navigation';

/** For navigation that starts outside a screen, such as a tap on a system notification. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
