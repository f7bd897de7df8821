import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { getCalendarDate } from '@kinlatch/domain/time';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGroupNameFormatter } from '../../../hooks/useGroups';
import { useToday } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/use-translation';
import { joinDetails } from '../../../utils/join-details';
import { DetailHeading } from '../../shared/DetailHeading';
import { PersonAvatar } from '../../shared/PersonAvatar';
import { useParticipantBadges } from '../../shared/useParticipantBadges';

interface ParticipantHeroProps {
  participant: Participant;
  /** Newest first. */
  attendances: Attendance[];
}

export function ParticipantHero({ participant, attendances }: ParticipantHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const formatGroupNames = useGroupNameFormatter();
  const { timezone } = useSession().organisation;
  const today = useToday();
  const name = getFullName(participant);
  const visitBadge = useParticipantBadges().getVisitBadge(
    attendances.find(({ status }) => status === 'checked_in') ??
      attendances.find(
        ({ checkedOutAt }) =>
          checkedOutAt !== null && getCalendarDate(checkedOutAt, timezone) === today,
      ),
  );

  return (
    <DetailHeading
      leading={<PersonAvatar name={name} photoId={participant.photoId} size={88} />}
      title={name}
      subtitle={joinDetails(
        formatAge(participant.birthDate),
        formatGroupNames(participant.groupIds),
      )}
      badges={[
        visitBadge,
        participant.archived && { icon: Archive, label: t('participants.archive.badge') },
      ]}
    />
  );
}
