import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { isDuplicateCheckIn } from '@kinlatch/domain/rules/check-in';
import { useRoster } from '../../hooks/useRoster';
import { getReasonText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import { listParticipantIds, type RefusedQueueItem } from '../../services/queue/queue-item';

export interface RefusalDescription {
  participantId: string;
  name: string;
  title: string;
  message: string;
  /** The participant is checked in all the same, so there is nothing to retry. */
  isDuplicate: boolean;
}

interface QueueText {
  getParticipantName: (participantId: string) => string;
  describeRefusal: (item: RefusedQueueItem) => RefusalDescription;
}

export function useQueueText(): QueueText {
  const { t } = useTranslation();
  const { data: roster } = useRoster();

  function getParticipantName(participantId: string): string {
    const participant = roster?.participantsById[participantId];
    return participant ? getFullName(participant) : t('checkIn.queue.unknownChild');
  }

  function describeRefusal(item: RefusedQueueItem): RefusalDescription {
    const [participantId = ''] = listParticipantIds(item);
    const name = getParticipantName(participantId);
    const attendance = roster?.attendancesById[getAttendanceId(item.input.eventId, participantId)];
    const isDuplicate =
      item.reasonCode === 'already_checked_in' ||
      (item.action === 'checkInParticipants' && isDuplicateCheckIn(attendance, item.queuedAt));
    const text = isDuplicate
      ? {
          title: getReasonText(t, 'already_checked_in'),
          message: t('checkIn.queue.duplicate', { name }),
        }
      : {
          title: t(`checkIn.queue.refused.${item.action}`, { name }),
          message: getReasonText(t, item.reasonCode),
        };
    return { participantId, name, isDuplicate, ...text };
  }

  return { getParticipantName, describeRefusal };
}
