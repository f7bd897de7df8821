import {
  type DateRange,
  getPresetRange,
  RANGE_PRESETS,
  type RangePreset,
} from '@kinlatch/domain/rules/report-range';
import { type ReactElement, useState } from 'react';
import type { Option } from '../../components/sheets/OptionSheet';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { CustomRangeSheet } from './CustomRangeSheet';
import { FilterChip } from './FilterChip';
import { useReportFormatters } from './useReportFormatters';

export type RangeSelection = RangePreset | DateRange;

export function resolveRange(selection: RangeSelection, today: string): DateRange {
  return typeof selection === 'string' ? getPresetRange(selection, today) : selection;
}

interface DateRangeChipProps {
  selection: RangeSelection | null;
  onChange: (selection: RangeSelection) => void;
  /** Adds the "Any date" option. */
  onClear?: () => void;
}

export function DateRangeChip({ selection, onChange, onClear }: DateRangeChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useReportFormatters();
  const today = useToday();
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const isCustom = selection !== null && typeof selection !== 'string';
  const options: Option<RangePreset | 'custom' | null>[] = [
    ...(onClear ? [{ value: null, label: t('reports.range.any') }] : []),
    ...RANGE_PRESETS.map(preset => ({ value: preset, label: t(`reports.range.${preset}`) })),
    { value: 'custom', label: t('reports.range.custom') },
  ];

  function selectOption(value: RangePreset | 'custom' | null): void {
    if (value === 'custom') {
      setIsCustomOpen(true);
    } else if (value === null) {
      onClear?.();
    } else {
      onChange(value);
    }
  }

  return (
    <>
      <FilterChip
        title={t('reports.filters.dates')}
        options={options}
        value={isCustom ? 'custom' : selection}
        valueLabel={isCustom ? formatRange(selection) : undefined}
        onChange={selectOption}
      />
      {isCustomOpen && (
        <CustomRangeSheet
          initialRange={resolveRange(selection ?? 'last7Days', today)}
          onApply={range => {
            setIsCustomOpen(false);
            onChange(range);
          }}
          onClose={() => setIsCustomOpen(false)}
        />
      )}
    </>
  );
}
