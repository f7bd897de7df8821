import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { isArrivalUnconfirmed } from '@kinlatch/domain/rules/check-in';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';

/** When and with whom a participant arrived or left. Shows nothing before they arrive. */
export function VisitBanner({
  attendance,
}: {
  attendance: Attendance | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (!attendance?.checkedInAt) {
    return null;
  }
  const { checkedInAt, checkedInByName, checkedOutAt, releasedToName, syncedAt } = attendance;
  if (checkedOutAt !== null) {
    return (
      <Banner
        tone="info"
        icon={LogOut}
        title={t('common.pickedUpAt', { time: formatTime(checkedOutAt) })}
        message={t('checkIn.child.releasedTo', { name: releasedToName })}
      />
    );
  }
  const isUnconfirmed = isArrivalUnconfirmed(attendance);
  return (
    <Banner
      tone={isUnconfirmed ? 'warning' : 'success'}
      icon={isUnconfirmed ? EyeOff : CircleCheck}
      title={t(isUnconfirmed ? 'checkIn.child.unconfirmed' : 'checkIn.reasons.already_checked_in')}
      message={joinDetails(
        t('checkIn.child.checkedInBy', { time: formatTime(checkedInAt), name: checkedInByName }),
        syncedAt === null && t('checkIn.child.waitingToSync'),
      )}
    />
  );
}
