import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { useGroupNameFormatter } from '../../hooks/useGroups';
import { useTranslation } from '../../i18n/use-translation';
import { PersonAvatar } from '../shared/PersonAvatar';
import { useParticipantBadges } from '../shared/useParticipantBadges';

export interface Attendee {
  id: string;
  attendance: Attendance;
  participant: Participant;
}

export function AttendeeRow({ attendance, participant }: Omit<Attendee, 'id'>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formatGroupNames = useGroupNameFormatter();
  const { getVisitBadge } = useParticipantBadges();
  const name = getFullName(participant);
  return (
    <ListRow
      leading={
        <PersonAvatar
          name={name}
          photoId={participant.photoId}
          isPresent={attendance.status === 'checked_in'}
        />
      }
      title={name}
      subtitle={
        attendance.releasedToName === null
          ? formatGroupNames(attendance.groupIds)
          : t('events.detail.releasedTo', { name: attendance.releasedToName })
      }
      badge={getVisitBadge(attendance)}
      hasChevron={false}
      onPress={() => navigate('ParticipantDetail', { participantId: participant.id })}
    />
  );
}
