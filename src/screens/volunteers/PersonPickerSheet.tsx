import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { sortByKey } from '@kinlatch/domain/lists';
import { isInDutyTeam } from '@kinlatch/domain/rules/duties';
import { isAssignmentRefused, isFreeToServe } from '@kinlatch/domain/rules/duty-assignment';
import {
  type DutyCandidate,
  listDutyCandidates,
  type Staffing,
} from '@kinlatch/domain/rules/duty-suggestions';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useMemo, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { SearchField } from '../../components/inputs/SearchField';
import { VirtualList } from '../../components/lists/VirtualList';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { Sheet } from '../../components/sheets/Sheet';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { MemberRow } from '../members/MemberRow';
import { NoMemberMatches } from '../members/NoMemberMatches';
import { useMemberSearch } from '../members/useMemberSearch';
import { getIssueBadge } from './duty-badges';
import { useDutyText } from './useDutyText';

const SECTIONS = ['free', 'notFree', 'outsideTeam'] as const;

function getSection(
  duty: Duty,
  { teams }: Staffing,
  { membership, issues }: DutyCandidate,
): (typeof SECTIONS)[number] {
  if (duty.teamId !== null && !isInDutyTeam(duty, teams, membership.userId)) {
    return 'outsideTeam';
  }
  return isFreeToServe(issues) ? 'free' : 'notFree';
}

interface PersonPickerSheetProps {
  duty: Duty;
  staffing: Staffing;
  onSelect: (membership: Membership) => void;
  onClose: () => void;
}

/** Lists who is free for a duty and why the others are not. Choosing one of those asks first. */
export function PersonPickerSheet({
  duty,
  staffing,
  onSelect,
  onClose,
}: PersonPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatStart, describeIssues, describeCandidate } = useDutyText();
  const requestConfirmation = useConfirmation();
  const invitedCount =
    useStaffMembers().data?.filter(({ status }) => status === 'invited').length ?? 0;
  const [searchText, setSearchText] = useState('');
  const candidates = useMemo(() => {
    const rows = listDutyCandidates(duty, staffing).map(candidate => ({
      ...candidate,
      id: candidate.membership.id,
      section: getSection(duty, staffing, candidate),
    }));
    return sortByKey(rows, ({ section }) => SECTIONS.indexOf(section));
  }, [duty, staffing]);
  const memberships = useMemo(() => candidates.map(({ membership }) => membership), [candidates]);
  const searchMatches = new Set(useMemberSearch(memberships, searchText));

  async function selectCandidate({ membership, issues }: DutyCandidate): Promise<void> {
    const isConfirmed =
      isFreeToServe(issues) ||
      (await requestConfirmation({
        title: t('volunteers.picker.confirmTitle', { name: membership.displayName }),
        message: describeIssues(issues),
        confirmLabel: t('volunteers.picker.confirm'),
      }));
    if (isConfirmed) {
      onClose();
      onSelect(membership);
    }
  }

  return (
    <Sheet
      title={duty.title || t('volunteers.picker.title')}
      subtitle={joinDetails(duty.eventName, formatStart(duty.eventStartsAt))}
      layout="fixed"
      onClose={onClose}
    >
      <SearchField
        placeholder={t('members.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <VirtualList
        items={candidates.filter(({ membership }) => searchMatches.has(membership))}
        getSectionTitle={({ section }) => t(`volunteers.picker.sections.${section}`)}
        renderItem={candidate => (
          <MemberRow
            membership={candidate.membership}
            subtitle={describeCandidate(candidate)}
            badge={candidate.issues[0] && getIssueBadge(t, candidate.issues[0].kind)}
            hasChevron={false}
            isDisabled={isAssignmentRefused(candidate.issues)}
            onPress={() => selectCandidate(candidate)}
          />
        )}
        footer={
          invitedCount > 0 && (
            <Banner
              tone="neutral"
              icon={Mail}
              message={t('volunteers.picker.invited', { count: invitedCount })}
            />
          )
        }
        empty={<NoMemberMatches onClear={() => setSearchText('')} />}
      />
    </Sheet>
  );
}
