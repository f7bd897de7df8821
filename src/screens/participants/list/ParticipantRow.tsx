import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Badge } from '../../../components/feedback/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTranslation } from '../../../i18n/use-translation';
import { SPACING } from '../../../themes/tokens';
import { joinDetails } from '../../../utils/join-details';
import { PersonAvatar } from '../../shared/PersonAvatar';
import { useParticipantBadges } from '../../shared/useParticipantBadges';

const AVATAR_SIZE = 48;

interface ParticipantRowProps {
  participant: Participant;
  groupNames: string;
  isPresent: boolean;
  needsContacts: boolean;
}

export const ParticipantRow = memo(function ParticipantRow({
  participant,
  groupNames,
  isPresent,
  needsContacts,
}: ParticipantRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAge } = useFormatters();
  const medicalBadge = useParticipantBadges().getMedicalBadge(participant);
  const name = getFullName(participant);
  const subtitle = joinDetails(formatAge(participant.birthDate), groupNames);
  const labelParts = [
    name,
    subtitle,
    isPresent && t('participants.list.hereNow'),
    medicalBadge?.label,
    needsContacts && t('participants.list.needsContacts'),
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigate('ParticipantDetail', { participantId: participant.id })}
    >
      <ListRow
        leading={
          <PersonAvatar
            name={name}
            photoId={participant.photoId}
            size={AVATAR_SIZE}
            isPresent={isPresent}
          />
        }
        title={name}
        subtitle={subtitle}
        badge={medicalBadge}
      />
      {needsContacts && (
        <View style={styles.warning}>
          <Badge icon={TriangleAlert} label={t('participants.list.needsContacts')} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  warning: {
    alignItems: 'flex-start',
    marginTop: -8,
    paddingLeft: SPACING.card + AVATAR_SIZE + SPACING.gap,
    paddingRight: SPACING.card,
    paddingBottom: SPACING.gap,
  },
});
