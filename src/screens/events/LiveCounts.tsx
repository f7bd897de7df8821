import type { EventCounts } from '@kinlatch/domain/rules/dashboard';
import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { StatRow } from '../../components/feedback/StatRow';
import { Stack } from '../../components/layout/Stack';
import { useTranslation } from '../../i18n/use-translation';

export interface LiveCountsProps extends EventCounts {
  expectedCount: number;
}

export function LiveCounts({
  checkedInCount,
  checkedOutCount,
  expectedCount,
}: LiveCountsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <StatRow
        stats={[
          { label: t('events.counts.checkedIn'), value: checkedInCount, color: 'success' },
          { label: t('events.counts.pickedUp'), value: checkedOutCount },
          { label: t('events.counts.expected'), value: expectedCount },
        ]}
      />
      <ProgressBar
        label={t('events.counts.progress', {
          arrivedCount: checkedInCount + checkedOutCount,
          total: expectedCount,
        })}
        total={expectedCount}
        segments={[
          { value: checkedInCount, color: 'successMark' },
          { value: checkedOutCount, color: 'infoMark' },
        ]}
      />
    </Stack>
  );
}
