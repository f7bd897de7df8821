import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { DutyForm } from './DutyForm';
import { useEventStaffing } from './useStaffing';

export function DutyEditScreen({ route }: ScreenProps<'DutyEdit'>): ReactElement {
  const { eventId, dutyId, teamId = null } = route.params;
  const { t } = useTranslation();
  const query = useEventStaffing(eventId);
  const duty = query.data?.staffing.duties.find(({ id }) => id === dutyId);
  const isDeleted = query.data && dutyId !== undefined && !duty;
  return (
    <QueryScreen
      title={t(dutyId ? 'volunteers.duty.edit' : 'volunteers.duty.create')}
      query={{ ...query, data: isDeleted ? null : query.data }}
    >
      {eventStaffing => <DutyForm {...eventStaffing} duty={duty} defaultTeamId={teamId} />}
    </QueryScreen>
  );
}
