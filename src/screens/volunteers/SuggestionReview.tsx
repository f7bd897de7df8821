import { MAX_ASSIGNMENTS_PER_REQUEST } from '@kinlatch/domain/contracts/volunteers';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { isDutyFillable, sortDuties } from '@kinlatch/domain/rules/duties';
import { suggestAssignments } from '@kinlatch/domain/rules/duty-suggestions';
import { DAY_MS } from '@kinlatch/domain/time';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useMemo, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { SubmitButton } from '../shared/SubmitButton';
import { SuggestionRow } from './SuggestionRow';
import { useDutyText } from './useDutyText';
import type { EventStaffing } from './useStaffing';

const SCOPES = ['event', 'weeks'] as const;
const WEEKS_SCOPE_MS = 5 * 7 * DAY_MS;

export function SuggestionReview({ event, staffing }: EventStaffing): ReactElement {
  const { t } = useTranslation();
  const leaveScreen = useScreenExit();
  const { formatEventTitle } = useDutyText();
  const reportSuccess = useSuccessFeedback();
  const assignDuties = useAction('assignDuties');
  const [openedAt] = useState(useNow());
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('event');
  const [rejections, setRejections] = useState<Record<string, boolean>>({});

  const suggestions = useMemo(() => {
    const isInScope = ({ eventId, eventStartsAt }: Duty): boolean =>
      scope === 'event'
        ? eventId === event.id
        : eventStartsAt >= event.startsAt && eventStartsAt < event.startsAt + WEEKS_SCOPE_MS;
    const openDuties = staffing.duties.filter(
      duty => isDutyFillable(duty, openedAt) && isInScope(duty),
    );
    return suggestAssignments(
      sortDuties(openDuties).slice(0, MAX_ASSIGNMENTS_PER_REQUEST),
      staffing,
    );
  }, [event, staffing, scope, openedAt]);

  const assignments = suggestions.flatMap(({ duty, candidate }) =>
    candidate && !rejections[duty.id]
      ? { dutyId: duty.id, userId: candidate.membership.userId }
      : [],
  );

  async function submitAssignments(): Promise<void> {
    const result = await assignDuties.run({ assignments });
    if (result.isSuccess) {
      reportSuccess(t('volunteers.suggestions.done', { count: assignments.length }));
      leaveScreen();
    }
  }

  return (
    <Screen
      title={t('volunteers.suggestions.title')}
      layout="fixed"
      footer={
        assignments.length > 0 && (
          <SubmitButton
            label={t('volunteers.suggestions.submit', { count: assignments.length })}
            request={assignDuties}
            onSubmit={submitAssignments}
          />
        )
      }
    >
      <SegmentedControl
        options={SCOPES.map(value => ({
          value,
          label: t(`volunteers.suggestions.scopes.${value}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      <OfflineBanner />
      <VirtualList
        items={suggestions.map(suggestion => ({ ...suggestion, id: suggestion.duty.id }))}
        header={
          suggestions.length > 0 && (
            <Banner
              tone="primary"
              icon={Sparkles}
              message={t('volunteers.suggestions.explanation')}
            />
          )
        }
        getSectionTitle={({ duty }) => formatEventTitle(duty)}
        renderItem={({ id, ...suggestion }) => (
          <SuggestionRow
            {...suggestion}
            staffing={staffing}
            isAccepted={!rejections[id]}
            onToggle={() => setRejections({ ...rejections, [id]: !rejections[id] })}
          />
        )}
        empty={
          <EmptyState
            illustration="team"
            title={t('volunteers.suggestions.emptyTitle')}
            message={t('volunteers.suggestions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
