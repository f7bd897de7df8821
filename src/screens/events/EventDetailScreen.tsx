import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { FamilyEventView } from './FamilyEventView';
import { StaffEventView } from './StaffEventView';
import { useEvent } from './useEvent';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { isStaff } = useSession();
  return (
    <QueryScreen query={useEvent(route.params.eventId)}>
      {event => (isStaff ? <StaffEventView event={event} /> : <FamilyEventView event={event} />)}
    </QueryScreen>
  );
}
