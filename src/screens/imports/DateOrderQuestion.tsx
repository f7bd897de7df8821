import {
  DATE_ORDERS,
  type DateOrder,
  type ImportPreview,
} from '@kinlatch/domain/entities/roster-import';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';

interface DateOrderQuestionProps {
  example: NonNullable<ImportPreview['ambiguousDate']>;
  value: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({
  example,
  value,
  onChange,
}: DateOrderQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <SectionHeader title={t('imports.dates.question')} />
      <ListGroup>
        {DATE_ORDERS.map(order => (
          <ListRow
            key={order}
            title={t(`imports.dates.${order}`)}
            subtitle={t('imports.dates.example', {
              text: example.text,
              date: formatDate(example[order], 'dateWithYear'),
            })}
            selection={{ role: 'radio', isSelected: order === value }}
            onPress={() => onChange(order)}
          />
        ))}
      </ListGroup>
    </>
  );
}
