import {
  type ColumnFields,
  IMPORT_FIELDS,
  type ImportColumn,
} from '@kinlatch/domain/entities/roster-import';
import { isPresent } from '@kinlatch/domain/lists';
import { assignColumnField } from '@kinlatch/domain/rules/roster-import';
import { type ReactElement, useState } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useTranslation } from '../../i18n/use-translation';

interface ColumnListProps {
  columns: readonly ImportColumn[];
  fields: ColumnFields;
  onChange: (fields: ColumnFields) => void;
}

export function ColumnList({ columns, fields, onChange }: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const getTitle = (index: number): string =>
    columns[index]?.header || t('imports.columns.unnamed', { number: index + 1 });
  const getLabel = (field: ColumnFields[number] | undefined): string =>
    t(field ? `imports.fields.${field}` : 'imports.columns.ignored');

  return (
    <>
      <SectionHeader
        title={t('imports.columns.title')}
        detail={t('imports.columns.matchedCount', {
          matched: fields.filter(isPresent).length,
          total: columns.length,
        })}
      />
      <ListGroup>
        {columns.map(({ sample }, index) => (
          <ListRow
            key={index}
            title={getTitle(index)}
            subtitle={sample || t('imports.columns.blank')}
            badge={{ tone: fields[index] ? 'primary' : 'neutral', label: getLabel(fields[index]) }}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </ListGroup>
      {openIndex !== null && (
        <OptionSheet
          title={getTitle(openIndex)}
          options={[null, ...IMPORT_FIELDS].map(value => ({ value, label: getLabel(value) }))}
          value={fields[openIndex] ?? null}
          onSelect={field => onChange(assignColumnField(fields, openIndex, field))}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
