import type { EventCounts } from '@kinlatch/domain/rules/dashboard';
import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { StatRow } from '../../components/feedback/StatRow';
import { Stack } from '../../components/layout/Stack';
import { useTranslation } from '../../i18n/use-translation';

/** The counts of a closed event. They come from its attendances alone, since the groups may have changed since. */
export function FinalCounts({
  checkedInCount,
  checkedOutCount,
  noShowCount,
}: EventCounts): ReactElement {
  const { t } = useTranslation();
  const arrivedCount = checkedInCount + checkedOutCount;
  const total = arrivedCount + noShowCount;
  return (
    <Stack>
      <StatRow
        stats={[
          { label: t('events.counts.attended'), value: arrivedCount, color: 'success' },
          { label: t('events.counts.pickedUp'), value: checkedOutCount },
          { label: t('events.counts.absent'), value: noShowCount },
        ]}
      />
      <ProgressBar
        label={t('events.counts.progress', { arrivedCount, total })}
        total={total}
        segments={[{ value: arrivedCount, color: 'successMark' }]}
      />
    </Stack>
  );
}
