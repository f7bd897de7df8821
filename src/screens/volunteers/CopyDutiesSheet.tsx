import { MAX_COPIED_DUTIES } from '@kinlatch/domain/contracts/volunteers';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { listCopyTargets } from '@kinlatch/domain/rules/duties';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useFirestore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { SubmitButton } from '../shared/SubmitButton';

const EVENT_COUNT_CHOICES = [4, 12];

interface CopyDutiesSheetProps {
  event: OrgEvent;
  dutyCount: number;
  onClose: () => void;
}

export function CopyDutiesSheet({ event, dutyCount, onClose }: CopyDutiesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const reportSuccess = useSuccessFeedback();
  const now = useNow();
  const copyDuties = useAction('copyDuties');
  const seriesQuery = useCollection('events', { where: [['seriesId', '==', event.seriesId]] });
  const targets = listCopyTargets(event, seriesQuery.data ?? [], now);
  const maxCount = Math.min(targets.length, Math.floor(MAX_COPIED_DUTIES / dutyCount));
  const counts = [...EVENT_COUNT_CHOICES.filter(count => count < maxCount), maxCount];
  const [chosenCount, setChosenCount] = useState<number>();
  const [keepsAssignees, setKeepsAssignees] = useState(false);
  const eventCount = chosenCount ?? counts[0];

  async function submitCopy(): Promise<void> {
    const result = await copyDuties.run({ eventId: event.id, eventCount, keepsAssignees });
    if (result.isSuccess) {
      const count = result.output.dutyCount;
      reportSuccess(t(count > 0 ? 'volunteers.copy.done' : 'volunteers.copy.unchanged', { count }));
      onClose();
    }
  }

  return (
    <Sheet
      title={t('volunteers.copy.title', { count: dutyCount })}
      subtitle={t('volunteers.copy.subtitle')}
      onClose={onClose}
      footer={
        maxCount > 0 && (
          <SubmitButton
            label={t('volunteers.copy.submit')}
            request={copyDuties}
            onSubmit={submitCopy}
          />
        )
      }
    >
      <QueryView query={seriesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {() =>
          maxCount === 0 ? (
            <EmptyState
              illustration="calendar"
              title={t('volunteers.copy.emptyTitle')}
              message={t('volunteers.copy.emptyMessage')}
            />
          ) : (
            <>
              <ListGroup>
                {counts.map(count => (
                  <ListRow
                    key={count}
                    title={t('volunteers.copy.nextEvents', { count })}
                    subtitle={t('volunteers.copy.until', {
                      date: formatInstant((targets[count - 1] ?? event).startsAt, 'weekdayDate'),
                    })}
                    selection={{ role: 'radio', isSelected: count === eventCount }}
                    onPress={() => setChosenCount(count)}
                  />
                ))}
              </ListGroup>
              <ListGroup>
                <SwitchRow
                  title={t('volunteers.copy.keepPeople')}
                  subtitle={t('volunteers.copy.keepPeopleHint')}
                  isOn={keepsAssignees}
                  onChange={setKeepsAssignees}
                />
              </ListGroup>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
