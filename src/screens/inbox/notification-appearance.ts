import type { NotificationKind, UserNotification } from '@kinlatch/domain/entities/notification';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '../../themes/colors';

interface NotificationAppearance {
  icon: LucideIcon;
  tone: Tone;
}

export const KIND_APPEARANCES: Record<NotificationKind, NotificationAppearance> = {
  pickup: { icon: Baby, tone: 'success' },
  arrival: { icon: MapPin, tone: 'primary' },
  duty: { icon: Hand, tone: 'warning' },
  general: { icon: Megaphone, tone: 'info' },
  alert: { icon: TriangleAlert, tone: 'danger' },
};

export function getNotificationAppearance({
  kind,
  refType,
}: UserNotification): NotificationAppearance {
  const appearance = KIND_APPEARANCES[kind];
  if (refType === 'announcement') {
    return { ...appearance, icon: Megaphone };
  }
  return refType === 'event' && kind === 'general'
    ? { ...appearance, icon: CalendarDays }
    : appearance;
}
