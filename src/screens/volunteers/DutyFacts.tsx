import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Duty, Team } from '@kinlatch/domain/entities/volunteers';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useDocument } from '../../hooks/useFirestore';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { MemberRow } from '../members/MemberRow';
import { CallButton } from '../shared/CallButton';
import { describeTeam } from './TeamCard';
import type { StaffLookup } from './useStaffLookup';

interface DutyFactsProps {
  duty: Duty;
  team: Team | undefined;
  findStaff: StaffLookup;
}

/** The duty's event, assignee and team, with buttons to call the assignee and the team's lead. */
export function DutyFacts({ duty, team, findStaff }: DutyFactsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTimeRange } = useFormatters();
  const { userId } = useSession();
  const locationName = useDocument('events', duty.eventId).data?.locationName;
  const timeRange = formatTimeRange(duty.eventStartsAt, duty.eventEndsAt);
  const assignee = findStaff(duty.userId);

  function renderCallButton(member: Membership | undefined): ReactNode {
    return member?.phone && member.userId !== userId ? (
      <CallButton name={member.displayName} phone={member.phone} />
    ) : null;
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={CalendarDays} tone="neutral" />}
        title={duty.eventName}
        subtitle={locationName ? `${timeRange}\n${locationName}` : timeRange}
        onPress={() => navigate('EventDetail', { eventId: duty.eventId })}
      />
      {assignee && (
        <MemberRow
          membership={assignee}
          subtitle={t(assignee.userId === userId ? 'members.you' : `common.roles.${assignee.role}`)}
          trailing={renderCallButton(assignee)}
        />
      )}
      {team && (
        <ListRow
          leading={<IconTile icon={Users} tone="neutral" />}
          title={team.name}
          subtitle={describeTeam(t, team, findStaff)}
          trailing={renderCallButton(findStaff(team.leadUserId))}
        />
      )}
    </ListGroup>
  );
}
