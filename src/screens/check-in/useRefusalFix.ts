import { useNavigation } from '@react-navigation/native';
import type { LinkAction } from '../../components/buttons/TextLink';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import type { ErrorCode } from '../../services/firebase/request-error';

interface Refusal {
  reasonCode: ErrorCode | null;
  eventId: string;
  participantId: string;
}

/** Returns a function that gives the link to where the user can remove the cause of a refusal, if there is one. */
export function useRefusalFix(): (refusal: Refusal) => LinkAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();

  return ({ reasonCode, eventId, participantId }) => {
    const openProfile = (): void => navigation.navigate('ParticipantDetail', { participantId });
    if (!isAdmin) {
      return undefined;
    }
    switch (reasonCode) {
      case 'missing_emergency_contact':
        return {
          label: t('checkIn.fixes.addEmergencyContact'),
          onPress: () => navigation.navigate('EmergencyContactEdit', { participantId }),
        };
      case 'missing_guardian':
        return { label: t('checkIn.fixes.addGuardian'), onPress: openProfile };
      case 'participant_archived':
        return { label: t('checkIn.fixes.openProfile'), onPress: openProfile };
      case 'check_in_closed':
        return {
          label: t('checkIn.fixes.openEvent'),
          onPress: () => navigation.navigate('EventDetail', { eventId }),
        };
      default:
        return undefined;
    }
  };
}
