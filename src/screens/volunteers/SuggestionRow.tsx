import type { DutySuggestion, Staffing } from '@kinlatch/domain/rules/duty-suggestions';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { MemberRow } from '../members/MemberRow';
import { getIssueBadge } from './duty-badges';
import { FillDutyButton } from './FillDutyButton';
import { OpenDutyMark } from './OpenDutyMark';
import { useDutyText } from './useDutyText';

interface SuggestionRowProps extends DutySuggestion {
  staffing: Staffing;
  isAccepted: boolean;
  onToggle: () => void;
}

export function SuggestionRow({
  duty,
  candidate,
  staffing,
  isAccepted,
  onToggle,
}: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const { describeCandidate } = useDutyText();
  const team = staffing.teams.find(({ id }) => id === duty.teamId);
  const dutyName = joinDetails(duty.title, team?.name);

  return candidate ? (
    <MemberRow
      membership={candidate.membership}
      subtitle={`${dutyName}\n${describeCandidate(candidate)}`}
      badge={candidate.issues[0] && getIssueBadge(t, candidate.issues[0].kind)}
      selection={{ role: 'checkbox', isSelected: isAccepted }}
      onPress={onToggle}
    />
  ) : (
    <ListRow
      leading={<OpenDutyMark />}
      title={t('volunteers.suggestions.nobodyFree')}
      subtitle={dutyName}
      trailing={<FillDutyButton key={duty.id} duty={duty} staffing={staffing} />}
    />
  );
}
