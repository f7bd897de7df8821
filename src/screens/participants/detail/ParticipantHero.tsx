import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { getCalendarDate } from '@kinlatch/domain/time';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { Row, Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGroupNameFormatter } from '../../../hooks/useGroups';
import { useToday } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/use-translation';
import { joinDetails } from '../../../utils/join-details';
import { PersonAvatar } from '../../shared/PersonAvatar';
import { useParticipantBadges } from '../../shared/useParticipantBadges';

const MAX_DISPLAY_NAME_LENGTH = 15;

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
    <Row gap={14} isWrapping>
      <PersonAvatar name={name} photoId={participant.photoId} size={88} />
      <Stack gap={2} style={styles.text}>
        <Text role="heading" variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}>
          {name}
        </Text>
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
          {joinDetails(formatAge(participant.birthDate), formatGroupNames(participant.groupIds))}
        </Text>
        {(visitBadge || participant.archived) && (
          <Row gap={6} isWrapping style={styles.badges}>
            {visitBadge && <Badge {...visitBadge} />}
            {participant.archived && (
              <Badge icon={Archive} label={t('participants.archive.badge')} />
            )}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' }, badges: { marginTop: 4 } });
