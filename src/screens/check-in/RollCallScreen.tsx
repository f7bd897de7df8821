import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { RollCall } from './RollCall';
import { useRoom } from './useRoom';

export function RollCallScreen({ route }: ScreenProps<'RollCall'>): ReactElement {
  const { eventId, groupId } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('checkIn.rollCall.title')} query={useRoom(eventId)}>
      {room => <RollCall room={room} initialGroupId={groupId} />}
    </QueryScreen>
  );
}
