import type { AuditEntityType, AuditEntry } from '@kinlatch/domain/entities/audit-entry';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/media/IconTile';
import type { Tone } from '../../themes/colors';
import { flattenSnapshot } from './audit-fields';

interface IconStyle {
  icon: LucideIcon;
  tone: Tone;
}

export const ENTITY_ICONS: Record<AuditEntityType, IconStyle> = {
  participant: { icon: Baby, tone: 'neutral' },
  guardian: { icon: Users, tone: 'neutral' },
  emergencyContact: { icon: Phone, tone: 'neutral' },
  pickupContact: { icon: UserCheck, tone: 'neutral' },
  restriction: { icon: UserX, tone: 'danger' },
  medicalNotes: { icon: HeartPulse, tone: 'warning' },
  attendance: { icon: LogIn, tone: 'success' },
  pickupCode: { icon: QrCode, tone: 'info' },
  overrideRequest: { icon: ShieldAlert, tone: 'warning' },
  alert: { icon: TriangleAlert, tone: 'danger' },
  event: { icon: CalendarDays, tone: 'neutral' },
  group: { icon: Shapes, tone: 'neutral' },
  membership: { icon: UserCog, tone: 'neutral' },
  team: { icon: HeartHandshake, tone: 'neutral' },
  duty: { icon: Hand, tone: 'neutral' },
  notification: { icon: Bell, tone: 'neutral' },
  report: { icon: ChartColumn, tone: 'neutral' },
  organisation: { icon: Settings, tone: 'neutral' },
};

function getIconStyle({ entityType, after }: AuditEntry): IconStyle {
  const { releaseMethod } = flattenSnapshot(after);
  if (releaseMethod === 'override') {
    return ENTITY_ICONS.overrideRequest;
  }
  if (releaseMethod) {
    return { icon: LogOut, tone: 'info' };
  }
  // A newer server can write an entity type that this version of the app lacks.
  return ENTITY_ICONS[entityType] ?? ENTITY_ICONS.organisation;
}

export function AuditIcon({ entry, size }: { entry: AuditEntry; size: number }): ReactElement {
  return <IconTile {...getIconStyle(entry)} size={size} />;
}
