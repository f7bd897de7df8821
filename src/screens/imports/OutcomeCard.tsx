import type { RowOutcome } from '@kinlatch/domain/entities/roster-import';
import { groupByKey } from '@kinlatch/domain/lists';
import { type ReactElement, useMemo } from 'react';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { StatRow } from '../../components/feedback/StatRow';
import { Card } from '../../components/lists/Card';
import { useTranslation } from '../../i18n/use-translation';
import type { ColorName } from '../../themes/colors';
import type { RowItem } from './row-items';

const OUTCOME_COLORS: { outcome: RowOutcome; text: ColorName; bar: ColorName }[] = [
  { outcome: 'added', text: 'success', bar: 'successMark' },
  { outcome: 'updated', text: 'info', bar: 'infoMark' },
  { outcome: 'skipped', text: 'warning', bar: 'warningMark' },
];

export function OutcomeCard({ items }: { items: readonly RowItem[] }): ReactElement {
  const { t } = useTranslation();
  const itemsByOutcome = useMemo(() => groupByKey(items, ({ outcome }) => outcome), [items]);
  const getCount = (outcome: RowOutcome): number => itemsByOutcome.get(outcome)?.length ?? 0;
  return (
    <Card>
      <StatRow
        stats={OUTCOME_COLORS.map(({ outcome, text }) => ({
          label: t(`imports.review.${outcome}`),
          value: getCount(outcome),
          color: getCount(outcome) > 0 ? text : 'muted',
        }))}
      />
      <ProgressBar
        label={t('imports.file.rowCount', { count: items.length })}
        total={items.length}
        segments={OUTCOME_COLORS.map(({ outcome, bar }) => ({
          value: getCount(outcome),
          color: bar,
        }))}
      />
    </Card>
  );
}
