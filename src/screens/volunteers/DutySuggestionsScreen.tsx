import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { SuggestionReview } from './SuggestionReview';
import { useEventStaffing } from './useStaffing';

export function DutySuggestionsScreen({ route }: ScreenProps<'DutySuggestions'>): ReactElement {
  const { t } = useTranslation();
  const query = useEventStaffing(route.params.eventId);
  return (
    <QueryScreen title={t('volunteers.suggestions.title')} query={query}>
      {eventStaffing => <SuggestionReview {...eventStaffing} />}
    </QueryScreen>
  );
}
