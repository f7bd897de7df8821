import type { Attendance, ReleaseMethod } from '@kinlatch/domain/entities/attendance';
import type { LucideIcon } from 'lucide-react-native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import Signature from 'lucide-react-native/icons/signature';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Avatar } from '../../components/media/Avatar';
import { IconTile } from '../../components/media/IconTile';
import { useTranslation } from '../../i18n/use-translation';
import { StatusCard } from './StatusCard';
import { useRecentTimeFormatter } from './useRecentTimeFormatter';

const METHOD_ICONS: Record<ReleaseMethod, LucideIcon> = {
  qr: QrCode,
  pin: Keyboard,
  override: Signature,
};

interface ReleaseSummaryProps {
  attendance: Attendance;
  firstName: string;
}

/** Who collected a participant who is no longer checked in, when, and how that was verified. */
export function ReleaseSummary({ attendance, firstName }: ReleaseSummaryProps): ReactElement {
  const { checkedOutAt, releaseMethod, releasedToName, releasedByName, overrideReason } =
    attendance;
  const { t } = useTranslation();
  const formatRecentTime = useRecentTimeFormatter();
  if (checkedOutAt === null || releaseMethod === null) {
    return (
      <StatusCard
        tone="neutral"
        icon={UserCheck}
        title={t('pickup.review.released.title')}
        message={t('pickup.reasons.participant_absent')}
      />
    );
  }
  return (
    <>
      <StatusCard
        tone="info"
        icon={UserCheck}
        title={t('pickup.summary.title')}
        message={t('pickup.summary.collected', {
          name: firstName,
          collectorName: releasedToName,
          time: formatRecentTime(checkedOutAt),
        })}
      />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={METHOD_ICONS[releaseMethod]} />}
          title={t(`pickup.summary.${releaseMethod}`)}
          subtitle={overrideReason ?? undefined}
        />
        {releasedByName !== null && (
          <ListRow
            leading={<Avatar name={releasedByName} photoUri={null} />}
            title={releasedByName}
            subtitle={t('pickup.summary.releasedBy', { eventName: attendance.eventName })}
          />
        )}
      </ListGroup>
    </>
  );
}
