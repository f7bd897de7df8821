import type { UnavailablePeriod } from '@kinlatch/domain/entities/volunteers';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useFirestore';
import { useToday } from '../../hooks/useNow';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { UnavailablePeriodSheet } from './UnavailablePeriodSheet';
import { useDutyText } from './useDutyText';

export function UnavailablePeriods({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useDutyText();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const reportResult = useResultFeedback();
  const removePeriod = useAction('removeUnavailablePeriod');
  const [editor, setEditor] = useState<{ period: UnavailablePeriod | null }>();
  const query = useDocument('availabilities', userId);
  const periods = query.data === null ? [] : query.data?.unavailablePeriods;
  const addAction = { label: t('volunteers.away.add'), onPress: () => setEditor({ period: null }) };

  async function confirmRemoval(period: UnavailablePeriod): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('volunteers.away.removeTitle', { dates: formatDateRange(period) }),
      message: t('volunteers.away.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      reportResult(await removePeriod.run({ id: period.id, userId }), t('volunteers.away.removed'));
    }
  }

  return (
    <>
      <SectionHeader title={t('volunteers.away.title')} action={addAction} />
      <QueryView
        query={{ ...query, data: periods?.filter(({ toDate }) => toDate >= today) }}
        skeleton={<ListSkeleton rowCount={1} />}
      >
        {currentPeriods => (
          <ListGroup>
            {currentPeriods.map(period => (
              <ListRow
                key={period.id}
                leading={<IconTile icon={CalendarOff} tone="warning" />}
                title={formatDateRange(period)}
                subtitle={period.note ?? undefined}
                onPress={() => setEditor({ period })}
                trailing={
                  <IconButton
                    icon={Trash}
                    label={`${t('common.remove')}, ${formatDateRange(period)}`}
                    isDisabled={removePeriod.isRunning}
                    onPress={() => confirmRemoval(period)}
                  />
                }
              />
            ))}
            {currentPeriods.length === 0 && (
              <ListRow
                leading={<IconTile icon={CalendarCheck} />}
                title={t('volunteers.away.emptyTitle')}
                subtitle={t('volunteers.away.emptyMessage')}
                onPress={addAction.onPress}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
      {editor && (
        <UnavailablePeriodSheet
          userId={userId}
          period={editor.period}
          onClose={() => setEditor(undefined)}
        />
      )}
    </>
  );
}
