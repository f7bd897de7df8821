import type { DateOrder, ImportPreview } from '@kinlatch/domain/entities/roster-import';
import { listMissingFields } from '@kinlatch/domain/rules/roster-import';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useAction } from '../../hooks/useAction';
import { useTranslation } from '../../i18n/use-translation';
import { ErrorBanner } from '../shared/ErrorBanner';
import { ColumnList } from './ColumnList';
import { DateOrderQuestion } from './DateOrderQuestion';
import type { RosterFile } from './FileStep';
import { ImportStepScreen } from './ImportStepScreen';

interface ColumnsStepProps {
  file: RosterFile;
  preview: ImportPreview;
  onConfirm: (preview: ImportPreview) => void;
  onChangeFile: () => void;
}

export function ColumnsStep({
  file,
  preview,
  onConfirm,
  onChangeFile,
}: ColumnsStepProps): ReactElement {
  const { columns, rowCount } = preview;
  const { t, language } = useTranslation();
  const previewImport = useAction('previewImport');
  const [fields, setFields] = useState(() => columns.map(({ field }) => field));
  const [chosenOrder, setChosenOrder] = useState<DateOrder | null>(null);
  // What the preview says about dates holds only for the column that it read them from.
  const hasSameDateColumn = columns[fields.indexOf('birthDate')]?.field === 'birthDate';
  const ambiguousDate = hasSameDateColumn ? preview.ambiguousDate : null;
  const dateOrder = hasSameDateColumn ? (chosenOrder ?? preview.dateOrder) : null;

  function getBlockerText(): string | undefined {
    const missingLabels = listMissingFields(fields).map(field => t(`imports.fields.${field}`));
    if (missingLabels.length > 0) {
      return t('imports.columns.missing', { fields: missingLabels.join(', ') });
    }
    return ambiguousDate && dateOrder === null ? t('imports.dates.required') : undefined;
  }

  async function confirmColumns(): Promise<void> {
    const isUnchanged =
      dateOrder === preview.dateOrder &&
      columns.every(({ field }, index) => field === fields[index]);
    if (isUnchanged) {
      onConfirm(preview);
      return;
    }
    const result = await previewImport.run({
      fileBase64: file.fileBase64,
      fields,
      dateOrder,
      language,
    });
    if (result.isSuccess) {
      setChosenOrder(null);
      onConfirm(result.output);
    }
  }

  const blockerText = getBlockerText();
  return (
    <ImportStepScreen
      step={2}
      footer={
        <>
          <ErrorBanner error={previewImport.error} onRetry={confirmColumns} />
          {blockerText !== undefined && (
            <Banner tone="warning" icon={TriangleAlert} message={blockerText} />
          )}
          <Button
            label={t('imports.columns.continue')}
            isBusy={previewImport.isRunning}
            isDisabled={blockerText !== undefined}
            onPress={confirmColumns}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} />}
          title={file.name}
          subtitle={t('imports.file.rowCount', { count: rowCount })}
          trailing={<IconButton icon={X} label={t('imports.file.change')} onPress={onChangeFile} />}
        />
      </ListGroup>
      {!fields.includes('allergies') && (
        <Banner tone="info" icon={HeartPulse} message={t('imports.columns.noAllergies')} />
      )}
      {ambiguousDate && (
        <DateOrderQuestion example={ambiguousDate} value={dateOrder} onChange={setChosenOrder} />
      )}
      <ColumnList columns={columns} fields={fields} onChange={setFields} />
    </ImportStepScreen>
  );
}
