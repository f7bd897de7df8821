import { getAlertId } from '@kinlatch/domain/entities/alert';
import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { getPickupDelay } from '@kinlatch/domain/rules/dashboard';
import Clock from 'lucide-react-native/icons/clock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useDocument } from '../../hooks/useFirestore';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { useRecentTimeFormatter } from './useRecentTimeFormatter';

/** Says why an open attendance needs attention. */
export function PickupAlertBanners({ attendance }: { attendance: Attendance }): ReactElement {
  const { t } = useTranslation();
  const formatRecentTime = useRecentTimeFormatter();
  const delay = getPickupDelay(attendance, useNow());
  const lockAlert = useDocument('alerts', getAlertId('locked_code', attendance.id)).data;
  return (
    <>
      {delay && (
        <Banner
          tone={delay === 'overdue' ? 'danger' : 'warning'}
          icon={Clock}
          title={t(`pickup.alert.${delay}`)}
          message={t('pickup.alert.ended', {
            eventName: attendance.eventName,
            time: formatRecentTime(attendance.eventEndsAt),
          })}
        />
      )}
      {lockAlert?.status === 'open' && (
        <Banner
          tone="danger"
          icon={LockKeyhole}
          title={t('pickup.reasons.code_locked')}
          message={t('pickup.alert.locked', { time: formatRecentTime(lockAlert.createdAt) })}
        />
      )}
    </>
  );
}
