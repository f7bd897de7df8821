import type { OverrideRequest, OverrideRequestStatus } from '@kinlatch/domain/entities/pickup';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useEffect } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import type { HapticFeedback } from '../../services/device/device-services';
import { StatusCard, type StatusCardProps } from './StatusCard';

interface StatusAppearance extends Pick<StatusCardProps, 'tone' | 'icon'> {
  feedback?: HapticFeedback;
}

const APPEARANCES: Record<OverrideRequestStatus, StatusAppearance> = {
  pending: { tone: 'warning', icon: Hourglass },
  approved: { tone: 'success', icon: ShieldCheck, feedback: 'success' },
  declined: { tone: 'danger', icon: ShieldX, feedback: 'error' },
  expired: { tone: 'neutral', icon: TimerOff, feedback: 'warning' },
  cancelled: { tone: 'neutral', icon: CircleSlash },
  released: { tone: 'info', icon: UserCheck },
};

interface RequestStatusCardProps {
  request: OverrideRequest;
  status: OverrideRequestStatus;
  firstName: string;
}

export function RequestStatusCard({
  request,
  status,
  firstName,
}: RequestStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatTime } = useFormatters();
  const { feedback, ...appearance } = APPEARANCES[status];
  useEffect(() => feedback && haptics.playFeedback(feedback), [haptics, feedback]);
  return (
    <StatusCard
      {...appearance}
      title={t(`pickup.review.${status}.title`)}
      message={t(`pickup.review.${status}.message`, {
        name: firstName,
        collectorName: request.collectorName,
        staffName: request.closedByName,
        time: formatTime(request.closedAt ?? request.expiresAt),
      })}
    />
  );
}
