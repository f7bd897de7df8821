import { MAX_IMPORT_BYTES } from '@kinlatch/domain/contracts/imports';
import type { ImportPreview } from '@kinlatch/domain/entities/roster-import';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useToast } from '../../components/feedback/ToastProvider';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import type { RequestError } from '../../services/firebase/request-error';
import { ErrorBanner } from '../shared/ErrorBanner';
import { ImportStepScreen } from './ImportStepScreen';

const TIPS = [
  { name: 'sources', icon: FileSpreadsheet },
  { name: 'columns', icon: ListChecks },
  { name: 'safe', icon: ShieldCheck },
] as const;

export interface RosterFile {
  name: string;
  fileBase64: string;
}

interface FileStepProps {
  onPreview: (file: RosterFile, preview: ImportPreview) => void;
}

export function FileStep({ onPreview }: FileStepProps): ReactElement {
  const { t, language } = useTranslation();
  const { documentPicker, haptics } = useServices();
  const showToast = useToast();
  const previewImport = useAction('previewImport');
  const [failure, setFailure] = useState<{ error: RequestError; retry?: () => void }>();

  async function uploadFile(file: RosterFile): Promise<void> {
    setFailure(undefined);
    const result = await previewImport.run({ fileBase64: file.fileBase64, language });
    if (result.isSuccess) {
      onPreview(file, result.output);
    } else {
      haptics.playFeedback('error');
      setFailure({ error: result.error, retry: () => uploadFile(file) });
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const document = await documentPicker.pickCsvFile();
      if (document && document.sizeBytes > MAX_IMPORT_BYTES) {
        setFailure({ error: { reasonCode: 'file_too_large' } });
      } else if (document) {
        await uploadFile({ name: document.name, fileBase64: await document.readBase64() });
      }
    } catch {
      showToast({ message: t('imports.file.unreadable'), isError: true });
    }
  }

  return (
    <ImportStepScreen
      step={1}
      footer={
        <>
          <ErrorBanner error={failure?.error} onRetry={failure?.retry} />
          <Button
            icon={FileUp}
            label={t('imports.file.choose')}
            isBusy={previewImport.isRunning}
            onPress={chooseFile}
          />
        </>
      }
    >
      <EmptyState
        illustration="clipboard"
        title={t('imports.file.title')}
        message={t('imports.file.message')}
      />
      <ListGroup>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`imports.file.${name}Title`)}
            subtitle={t(`imports.file.${name}`)}
          />
        ))}
      </ListGroup>
    </ImportStepScreen>
  );
}
