import type { Role } from '@kinlatch/domain/entities/membership';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Contact from 'lucide-react-native/icons/contact';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import type { TextKey } from '../i18n/use-translation';
import { MoreScreen } from '../screens/account/MoreScreen';
import { StationScreen } from '../screens/check-in/StationScreen';
import { MyChildrenScreen } from '../screens/family/MyChildrenScreen';
import { PickupContactsScreen } from '../screens/family/PickupContactsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ParticipantsScreen } from '../screens/participants/ParticipantsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from '../types/navigation';

export type TabName = keyof TabRoutes;

interface TabAppearance {
  labelKey: TextKey;
  icon: LucideIcon;
}

export const TABS: Record<TabName, TabAppearance & { component: ComponentType }> = {
  HomeTab: { component: HomeScreen, labelKey: 'common.tabs.home', icon: House },
  StationTab: { component: StationScreen, labelKey: 'common.tabs.checkIn', icon: ClipboardCheck },
  ParticipantsTab: {
    component: ParticipantsScreen,
    labelKey: 'common.tabs.participants',
    icon: Users,
  },
  MoreTab: { component: MoreScreen, labelKey: 'common.tabs.more', icon: LayoutGrid },
  ChildrenTab: { component: MyChildrenScreen, labelKey: 'common.tabs.children', icon: Baby },
  ContactsTab: { component: PickupContactsScreen, labelKey: 'common.tabs.contacts', icon: Contact },
  InboxTab: { component: InboxScreen, labelKey: 'common.tabs.inbox', icon: Bell },
  SettingsTab: { component: SettingsScreen, labelKey: 'common.tabs.settings', icon: Settings },
};

export interface TabLayout {
  tabNames: TabName[];
  /** The button in the middle of the bar, which opens a full-screen route. */
  raisedButton: TabAppearance & { routeName: 'Scanner' | 'Pass' };
}

const STAFF_LAYOUT: TabLayout = {
  tabNames: ['HomeTab', 'StationTab', 'ParticipantsTab', 'MoreTab'],
  raisedButton: { routeName: 'Scanner', labelKey: 'common.tabs.scan', icon: ScanLine },
};

const PASS_BUTTON: TabLayout['raisedButton'] = {
  routeName: 'Pass',
  labelKey: 'common.tabs.pass',
  icon: QrCode,
};

export const TAB_LAYOUTS: Record<Role, TabLayout> = {
  admin: STAFF_LAYOUT,
  volunteer: STAFF_LAYOUT,
  parent: {
    tabNames: ['ChildrenTab', 'ContactsTab', 'InboxTab', 'SettingsTab'],
    raisedButton: PASS_BUTTON,
  },
  pickup_contact: { tabNames: ['ChildrenTab', 'SettingsTab'], raisedButton: PASS_BUTTON },
};
