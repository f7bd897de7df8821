import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupNameFormatter } from '../../hooks/useGroups';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { PersonAvatar } from '../shared/PersonAvatar';

export interface Attendee {
  id: string;
  attendance: Attendance;
  participant: Participant;
}

/** A participant with their latest check-in or release, and its time. */
export function AttendeeRow({ attendance, participant }: Omit<Attendee, 'id'>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTime } = useFormatters();
  const groupNames = useGroupNameFormatter()(attendance.groupIds);
  const name = getFullName(participant);
  const isPresent = attendance.status === 'checked_in';
  const changedAt = attendance.checkedOutAt ?? attendance.checkedInAt;
  const subtitles = {
    checked_in: joinDetails(t('events.detail.checkedIn'), groupNames),
    checked_out: t('events.detail.releasedTo', { name: attendance.releasedToName }),
    no_show: groupNames,
  };
  return (
    <ListRow
      leading={<PersonAvatar name={name} photoId={participant.photoId} isPresent={isPresent} />}
      title={name}
      subtitle={subtitles[attendance.status]}
      badge={
        changedAt === null
          ? undefined
          : { tone: isPresent ? 'success' : 'info', label: formatTime(changedAt) }
      }
      hasChevron={false}
      onPress={() => navigate('ParticipantDetail', { participantId: participant.id })}
    />
  );
}
