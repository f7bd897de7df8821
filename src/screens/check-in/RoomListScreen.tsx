import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { RoomList } from './RoomList';
import { useRoom } from './useRoom';

export function RoomListScreen({ route }: ScreenProps<'RoomList'>): ReactElement {
  const { eventId, showsMedicalOnly = false } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('checkIn.room.title')} query={useRoom(eventId)}>
      {room => <RoomList room={room} showsMedicalOnly={showsMedicalOnly} />}
    </QueryScreen>
  );
}
