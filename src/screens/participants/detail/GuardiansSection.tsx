import type { Guardianship } from '@kinlatch/domain/entities/contacts';
import { isRestricted } from '@kinlatch/domain/rules/collectors';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../../components/feedback/Badge';
import { Banner } from '../../../components/feedback/Banner';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { Text } from '../../../components/text/Text';
import { useToday } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/use-translation';
import { joinDetails } from '../../../utils/join-details';
import { getMemberStatusBadge } from '../../members/member-badge';
import { CallButton } from '../../shared/CallButton';
import { PersonAvatar } from '../../shared/PersonAvatar';
import { useRosterContacts } from '../useParticipant';

interface GuardiansSectionProps {
  participantId: string;
  guardians: Guardianship[];
  canEdit: boolean;
}

export function GuardiansSection({
  participantId,
  guardians,
  canEdit,
}: GuardiansSectionProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { userId, isStaff } = useSession();
  const rosterContacts = useRosterContacts(participantId);
  const today = useToday();
  const openForm = (guardian?: Guardianship): void =>
    navigate('GuardianEdit', { participantId, guardian });
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('participants.guardians.add'),
    onPress: () => openForm(),
  };

  function getBadge(guardian: Guardianship): BadgeProps | undefined {
    if (rosterContacts && isRestricted(rosterContacts, guardian, today)) {
      return { tone: 'danger', label: t('participants.detail.restricted') };
    }
    return guardian.userId === userId
      ? { tone: 'primary', label: t('participants.guardians.you') }
      : getMemberStatusBadge(t, guardian.memberStatus);
  }

  return (
    <>
      <SectionHeader
        title={t('participants.guardians.title')}
        action={canEdit ? addAction : undefined}
      />
      {guardians.length === 0 ? (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('participants.guardians.missing')}
          message={t('participants.detail.neededForCheckIn')}
          onPress={canEdit ? addAction.onPress : undefined}
        />
      ) : (
        <ListGroup>
          {guardians.map(guardian => (
            <ListRow
              key={guardian.id}
              leading={<PersonAvatar name={guardian.name} photoId={guardian.photoId} />}
              title={guardian.name}
              subtitle={joinDetails(
                guardian.relation,
                guardian.isPrimary && t('participants.guardians.primaryDetail'),
              )}
              badge={getBadge(guardian)}
              trailing={
                guardian.userId !== userId && (
                  <CallButton name={guardian.name} phone={guardian.phone} />
                )
              }
              onPress={canEdit ? () => openForm(guardian) : undefined}
            />
          ))}
        </ListGroup>
      )}
      {!isStaff && (
        <Text variant="secondary" color="muted">
          {t('participants.guardians.privacyNote')}
        </Text>
      )}
    </>
  );
}
