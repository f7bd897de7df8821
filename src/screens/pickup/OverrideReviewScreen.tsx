import type { ReactElement } from 'react';
import { useDocument } from '../../hooks/useFirestore';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { OverrideReview } from './OverrideReview';
import { usePickupSubject } from './usePickupSubject';

/** An override request, live: the administrator decides here, and the volunteer follows. */
export function OverrideReviewScreen({ route }: ScreenProps<'OverrideReview'>): ReactElement {
  const { t } = useTranslation();
  const requestQuery = useDocument('overrideRequests', route.params.requestId);
  const subjectQuery = usePickupSubject(requestQuery.data?.participantId ?? '');
  const title = t('pickup.review.title');
  return (
    <QueryScreen title={title} query={requestQuery}>
      {request => (
        <QueryScreen title={title} query={subjectQuery}>
          {subject => <OverrideReview request={request} subject={subject} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
