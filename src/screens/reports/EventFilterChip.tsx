import type { EventFilterOption } from '@kinlatch/domain/entities/reports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { FilterChip } from './FilterChip';
import { useReportFormatters } from './useReportFormatters';

interface EventFilterChipProps {
  options: readonly EventFilterOption[];
  selected: EventFilterOption | null;
  onChange: (option: EventFilterOption | null) => void;
}

export function EventFilterChip({
  options,
  selected,
  onChange,
}: EventFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatSessionDate } = useReportFormatters();
  return (
    <FilterChip
      title={t('reports.filters.event')}
      options={[
        { value: null, label: t('reports.filters.allEvents') },
        ...options.map(({ id, name, sessionCount, lastStartsAt }) => ({
          value: id,
          label: name,
          subtitle:
            sessionCount > 1
              ? t('reports.sessionCount', { count: sessionCount })
              : formatSessionDate(lastStartsAt),
        })),
      ]}
      value={selected?.id ?? null}
      valueLabel={selected?.name}
      onChange={id => onChange(options.find(option => option.id === id) ?? null)}
    />
  );
}
