import type { OrgAlert } from '@kinlatch/domain/entities/alert';
import { isCheckInConflict } from '@kinlatch/domain/entities/check-in-conflict';
import { isPresent } from '@kinlatch/domain/lists';
import type { ReasonCode } from '@kinlatch/domain/reason-codes';
import { getCheckInRefusal } from '@kinlatch/domain/rules/check-in';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useDocument } from '../../hooks/useFirestore';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import { getReasonText } from '../../i18n/error-text';
import { type Translate, useTranslation } from '../../i18n/use-translation';
import { useRefusalFix } from './useRefusalFix';

function getCauseText(t: Translate, reasonCode: ReasonCode): string {
  if (reasonCode === 'check_in_closed') {
    return t('checkIn.conflict.outsideWindow');
  }
  return reasonCode === 'forbidden'
    ? t('checkIn.conflict.restrictedStaff')
    : getReasonText(t, reasonCode);
}

/** What would refuse the check-in now, which changes as the user fixes it. Null once nothing would. */
function useCurrentCause(alert: OrgAlert): ReasonCode | null {
  const { settings } = useSession().organisation;
  const { data: event } = useDocument('events', alert.eventId);
  const { data: roster } = useRoster();
  const participant = roster?.participantsById[alert.participantId];
  if (!isCheckInConflict(alert) || alert.reasonCode === 'forbidden' || !event || !participant) {
    return alert.reasonCode;
  }
  return getCheckInRefusal({
    event,
    settings,
    participant,
    contacts: roster.contactsById[participant.id],
    attendance: undefined,
    checkedInAt: alert.queuedCheckIn.checkedInAt,
  });
}

export function SyncConflictCause({ alert }: { alert: OrgAlert }): ReactElement {
  const { t } = useTranslation();
  const getRefusalFix = useRefusalFix();
  const reasonCode = useCurrentCause(alert);
  if (reasonCode === null) {
    return <Banner tone="success" icon={CircleCheck} message={t('checkIn.conflict.ready')} />;
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={t(`checkIn.conflict.${isCheckInConflict(alert) ? 'checkIn' : 'override'}.title`)}
      message={getCauseText(t, reasonCode)}
      actions={[getRefusalFix({ ...alert, reasonCode })].filter(isPresent)}
    />
  );
}
