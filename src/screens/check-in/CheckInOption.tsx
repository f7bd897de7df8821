import type { CheckInReasonCode } from '@kinlatch/domain/contracts/attendance';
import { isExpectedAtEvent } from '@kinlatch/domain/rules/event-schedule';
import {
  countPresentInGroup,
  listRoomGroups,
  type RosterEntry,
} from '@kinlatch/domain/rules/station';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { useParticipantBadges } from '../shared/useParticipantBadges';
import { ChildAvatar } from './ChildAvatar';
import type { EventRoster } from './useEventRoster';

interface CheckInOptionProps {
  roster: EventRoster;
  entry: RosterEntry;
  refusal: CheckInReasonCode | null;
  isSelected: boolean;
  onToggle: () => void;
}

/** One sibling on the confirmation sheet, with how full their group is. */
export function CheckInOption({
  roster: { event, groups, attendances },
  entry,
  refusal,
  isSelected,
  onToggle,
}: CheckInOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { getVisitBadge } = useParticipantBadges();
  const { participant, attendance } = entry;

  function getSubtitle(): string {
    if (refusal === 'already_checked_in') {
      return t('checkIn.reasons.already_checked_in');
    }
    if (!isExpectedAtEvent(participant, event)) {
      return t('checkIn.confirm.notExpected');
    }
    const [group] = listRoomGroups(groups, participant.groupIds, event);
    if (!group) {
      return formatAge(participant.birthDate);
    }
    const { id, name, capacity } = group;
    const count = countPresentInGroup(attendances, event.id, id);
    return joinDetails(
      name,
      capacity !== null && t('checkIn.confirm.occupancy', { count, capacity }),
    );
  }

  return (
    <ListRow
      title={participant.firstName}
      subtitle={getSubtitle()}
      leading={<ChildAvatar entry={entry} size={52} />}
      badge={getVisitBadge(attendance)}
      {...(refusal !== 'already_checked_in' && {
        selection: { role: 'checkbox', isSelected },
        isDisabled: refusal !== null,
        onPress: onToggle,
      })}
    />
  );
}
