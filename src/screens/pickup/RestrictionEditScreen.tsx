import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { RestrictionForm } from './RestrictionForm';
import { usePickupSubject } from './usePickupSubject';

export function RestrictionEditScreen({ route }: ScreenProps<'RestrictionEdit'>): ReactElement {
  const { participantId, restrictionId } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('pickup.restrictions.noticeTitle')}
      query={usePickupSubject(participantId)}
    >
      {subject => (
        <RestrictionForm
          subject={subject}
          restriction={subject.contacts.restrictions.find(({ id }) => id === restrictionId)}
        />
      )}
    </QueryScreen>
  );
}
