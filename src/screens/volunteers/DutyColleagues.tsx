import type { Duty } from '@kinlatch/domain/entities/volunteers';
import type { ReactElement } from 'react';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Text } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { AssigneeRow } from './AssigneeRow';
import { useColleagueDuties } from './duty-queries';
import type { StaffLookup } from './useStaffLookup';

interface DutyColleaguesProps {
  duty: Duty;
  findStaff: StaffLookup;
}

export function DutyColleagues({ duty, findStaff }: DutyColleaguesProps): ReactElement {
  const { t } = useTranslation();
  const query = useColleagueDuties(duty);
  return (
    <>
      <SectionHeader title={t('volunteers.duty.colleagues')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {duties =>
          duties.length === 0 ? (
            <Text color="muted">{t('volunteers.duty.noColleagues')}</Text>
          ) : (
            <ListGroup>
              {duties.map(other => (
                <AssigneeRow key={other.id} duty={other} assignee={findStaff(other.userId)} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </>
  );
}
