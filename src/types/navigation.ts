import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/account';
import type { CheckInRoutes } from './routes/check-in';
import type { EventsRoutes } from './routes/events';
import type { FamilyRoutes } from './routes/family';
import type { ImportsRoutes } from './routes/imports';
import type { InboxRoutes } from './routes/inbox';
import type { ParticipantsRoutes } from './routes/participants';
import type { PickupRoutes } from './routes/pickup';
import type { ReportsRoutes } from './routes/reports';
import type { SettingsRoutes } from './routes/settings';
import type { VolunteersRoutes } from './routes/volunteers';

export type TabRoutes = {
  HomeTab: undefined;
  /** `guardianUserId` comes from a scanned family code and opens that family's confirmation. */
  StationTab: { eventId?: string; guardianUserId?: string } | undefined;
  /** `groupId` sets the list's group filter. */
  ParticipantsTab: { groupId: string } | undefined;
  MoreTab: undefined;
  ChildrenTab: undefined;
  ContactsTab: undefined;
  InboxTab: undefined;
  SettingsTab: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  CheckInRoutes &
  EventsRoutes &
  FamilyRoutes &
  ImportsRoutes &
  InboxRoutes &
  ParticipantsRoutes &
  PickupRoutes &
  ReportsRoutes &
  SettingsRoutes &
  VolunteersRoutes;

export type RouteName = keyof RootRoutes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootRoutes, Name>;
