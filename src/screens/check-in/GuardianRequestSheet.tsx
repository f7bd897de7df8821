import {
  GUARDIAN_REQUEST_TOPICS,
  type GuardianRequestTopic,
} from '@kinlatch/domain/contracts/attendance';
import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { getFullName } from '@kinlatch/domain/entities/participant';
import type { RosterEntry } from '@kinlatch/domain/rules/station';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Chip } from '../../components/inputs/Chip';
import { Row } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { ErrorBanner } from '../shared/ErrorBanner';
import { OfflineBanner } from '../shared/OfflineBanner';
import { ContactList } from './ContactList';
import { getGivenName, listFamilyGuardians } from './family-names';

interface GuardianRequestSheetProps {
  entry: RosterEntry;
  attendance: Attendance;
  onClose: () => void;
}

export function GuardianRequestSheet({
  entry,
  attendance,
  onClose,
}: GuardianRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const request = useAction('requestGuardian');
  const [topic, setTopic] = useState<GuardianRequestTopic>('upset');
  const [sentTopic, setSentTopic] = useState<GuardianRequestTopic>();
  const recipients = listFamilyGuardians([entry], useToday()).filter(
    ({ memberStatus }) => memberStatus === 'active',
  );
  const names = formatList(recipients.map(getGivenName));
  const textBody = t('checkIn.guardianRequest.textBody', {
    message: t(`checkIn.guardianRequest.topics.${topic}`, { name: entry.participant.firstName }),
    eventName: attendance.eventName,
  });

  async function sendRequest(): Promise<void> {
    const result = await request.run({ attendanceId: attendance.id, topic });
    haptics.playFeedback(result.isSuccess ? 'success' : 'error');
    if (result.isSuccess) {
      setSentTopic(topic);
    }
  }

  function renderFooter(): ReactElement {
    if (recipients.length === 0) {
      return (
        <Banner tone="info" icon={Phone} message={t('checkIn.guardianRequest.nobodyJoined')} />
      );
    }
    if (sentTopic === topic) {
      return (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t('checkIn.guardianRequest.sent', { names })}
          message={t('checkIn.guardianRequest.sentHint')}
        />
      );
    }
    return isOnline ? (
      <>
        <ErrorBanner error={request.error} onRetry={sendRequest} />
        <Button
          icon={BellRing}
          label={t('checkIn.guardianRequest.send', { names })}
          isBusy={request.isRunning}
          onPress={sendRequest}
        />
      </>
    ) : (
      <OfflineBanner message={t('checkIn.guardianRequest.offline')} />
    );
  }

  return (
    <Sheet
      title={t('checkIn.guardianRequest.title')}
      subtitle={getFullName(entry.participant)}
      onClose={onClose}
      footer={renderFooter()}
    >
      <Row gap={10} isWrapping>
        {GUARDIAN_REQUEST_TOPICS.map(option => (
          <Chip
            key={option}
            label={t(`checkIn.guardianRequest.labels.${option}`)}
            isSelected={option === topic}
            onPress={() => setTopic(option)}
          />
        ))}
      </Row>
      <Banner tone="neutral" icon={MessageCircle} message={textBody} />
      <ContactList contacts={entry.contacts} messageBody={textBody} />
    </Sheet>
  );
}
