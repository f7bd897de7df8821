import type { RegistrationMatch } from '@kinlatch/domain/contracts/attendance';
import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useTranslation } from '../../i18n/use-translation';
import { ContactRow } from '../shared/ContactRow';

interface ReferralSheetProps {
  /** The server tells only an administrator what matched. */
  match: RegistrationMatch | undefined;
  onClose: () => void;
}

/** Shown when a first visit matches an existing record. */
export function ReferralSheet({ match, onClose }: ReferralSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const administrators = (useStaffMembers().data ?? []).filter(
    ({ role, status }) => role === 'admin' && status === 'active',
  );
  const backButton = (
    <Button label={t('checkIn.firstVisit.referral.back')} variant="neutral" onPress={onClose} />
  );

  if (match) {
    const { kind, participantId } = match;
    const nextStep =
      participantId === null
        ? {
            label: t('checkIn.firstVisit.referral.addParticipant'),
            onPress: () => navigation.navigate('ParticipantEdit'),
          }
        : {
            label: t('checkIn.firstVisit.referral.openMatch'),
            onPress: () => navigation.navigate('ParticipantDetail', { participantId }),
          };
    return (
      <Sheet
        title={t('checkIn.firstVisit.referral.adminTitle')}
        onClose={onClose}
        footer={backButton}
      >
        <Banner
          tone="warning"
          icon={ShieldAlert}
          message={t(`checkIn.firstVisit.referral.matches.${kind}`)}
        />
        <Button {...nextStep} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('checkIn.firstVisit.referral.title')} onClose={onClose} footer={backButton}>
      <Text color="muted">{t('checkIn.firstVisit.referral.message')}</Text>
      <ListGroup>
        {administrators.map(member => (
          <ContactRow
            key={member.id}
            contact={{ ...member, name: member.displayName, relation: t('common.roles.admin') }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
