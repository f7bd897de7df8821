import type { ReportFilter } from '@kinlatch/domain/contracts/reports';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { ErrorBanner } from '../shared/ErrorBanner';

export function ExportButton({ filter }: { filter: ReportFilter }): ReactElement {
  const { t, language } = useTranslation();
  const { share, haptics } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const exportCsv = useAction('exportReportCsv');

  async function shareCsv(): Promise<void> {
    const result = await exportCsv.run({ ...filter, language });
    haptics.playFeedback(result.isSuccess ? 'success' : 'error');
    if (!result.isSuccess) {
      return;
    }
    const file = {
      fileName: t('reports.export.fileName', filter),
      mimeType: 'text/csv',
      content: result.output.csvText,
      encoding: 'utf8',
    } as const;
    // Releases the store's copy of the text, which can be tens of megabytes.
    exportCsv.reset();
    await share
      .shareContent({ file })
      .catch(() => showToast({ message: t('reports.export.shareFailed'), isError: true }));
  }

  return (
    <>
      <ErrorBanner error={exportCsv.error} onRetry={shareCsv} />
      <Button
        variant="tinted"
        icon={Download}
        label={t('reports.export.action')}
        isBusy={exportCsv.isRunning}
        isDisabled={!isOnline}
        onPress={shareCsv}
      />
    </>
  );
}
