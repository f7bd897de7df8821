import type { FamilyChild } from '@kinlatch/domain/entities/family';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { LinkAction } from '../../components/buttons/TextLink';
import { Banner } from '../../components/feedback/Banner';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import type { RequestError } from '../../services/firebase/request-error';

/** Why a self check-in failed for one child, with the next step. */
export function CheckInFailure({
  child,
  error,
}: {
  child: FamilyChild;
  error: RequestError;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const title = t('family.checkIn.refused', { names: child.firstName, count: 1 });
  const nextStep: LinkAction =
    error.reasonCode === 'missing_emergency_contact'
      ? {
          label: t('family.checkIn.addEmergencyContact'),
          onPress: () => navigate('EmergencyContactEdit', { participantId: child.id }),
        }
      : {
          label: t('family.checkIn.useDesk'),
          onPress: () => navigate('Pass', { showsCheckInCode: true }),
        };
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={title}
      message={getErrorText(t, error)}
      actions={[nextStep]}
    />
  );
}
