import { getOverrideRequestStatus } from '@kinlatch/domain/entities/pickup';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useCollection } from '../../hooks/useFirestore';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';

/** Links to the participant's pending override request, if there is one. */
export function PendingRequestBanner({
  participantId,
}: {
  participantId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const request = useCollection('overrideRequests', {
    where: [
      ['participantId', '==', participantId],
      ['status', '==', 'pending'],
    ],
  }).data?.find(candidate => getOverrideRequestStatus(candidate, now) === 'pending');

  return request ? (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t('pickup.review.pending.title')}
      message={t('pickup.override.pending', {
        staffName: request.requestedByName,
        collectorName: request.collectorName,
      })}
      onPress={() => navigation.navigate('OverrideReview', { requestId: request.id })}
    />
  ) : null;
}
