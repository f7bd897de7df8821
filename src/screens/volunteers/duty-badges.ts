import type { Duty, DutyStatus } from '@kinlatch/domain/entities/volunteers';
import type {
  AssignmentIssueKind,
  BackgroundCheckStatus,
} from '@kinlatch/domain/rules/duty-assignment';
import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import X from 'lucide-react-native/icons/x';
import type { BadgeProps } from '../../components/feedback/Badge';
import type { Translate } from '../../i18n/use-translation';

type BadgeAppearance = Required<Omit<BadgeProps, 'label'>>;

const STATUS_APPEARANCES: Record<DutyStatus, Omit<BadgeProps, 'label'>> = {
  open: { tone: 'neutral' },
  assigned: { tone: 'warning', icon: Clock },
  confirmed: { tone: 'success', icon: Check },
  done: { tone: 'info', icon: CheckCheck },
  cancelled: { tone: 'neutral', icon: Ban },
};

export const CHECK_APPEARANCES: Record<BackgroundCheckStatus, BadgeAppearance> = {
  valid: { tone: 'success', icon: ShieldCheck },
  expiring: { tone: 'warning', icon: ShieldAlert },
  expired: { tone: 'danger', icon: ShieldX },
};

const ISSUE_APPEARANCES: Record<AssignmentIssueKind, BadgeAppearance> = {
  check_expired: CHECK_APPEARANCES.expired,
  check_expiring: CHECK_APPEARANCES.expiring,
  declined: { tone: 'neutral', icon: X },
  unavailable: { tone: 'warning', icon: CalendarOff },
  overlap: { tone: 'info', icon: Clock },
};

export function getDutyBadge(t: Translate, { status }: Duty): BadgeProps {
  return { ...STATUS_APPEARANCES[status], label: t(`volunteers.statuses.${status}`) };
}

export function getIssueBadge(t: Translate, kind: AssignmentIssueKind): BadgeProps {
  return { ...ISSUE_APPEARANCES[kind], label: t(`volunteers.issueBadges.${kind}`) };
}
