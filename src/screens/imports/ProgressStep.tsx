import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { Text } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { ErrorBanner } from '../shared/ErrorBanner';
import { ImportResult } from './ImportResult';
import { type ImportJob, useImportRun } from './useImportRun';

export function ProgressStep({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { results, isFinished, error, resumeImport } = useImportRun(job);

  usePreventRemove(!isFinished, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('imports.progress.stopTitle'),
      message: t('imports.progress.stopMessage'),
      confirmLabel: t('imports.progress.stopConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  if (isFinished) {
    return <ImportResult plan={job.plan} results={results} />;
  }
  const done = results.length;
  const total = job.chunks.reduce((sum, { length }) => sum + length, 0);
  const progressText = t('imports.progress.count', { done, total });
  return (
    <Screen
      title={t('imports.title')}
      backIcon="close"
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t(error ? 'imports.progress.resume' : 'imports.progress.running')}
            isBusy={!error}
            onPress={resumeImport}
          />
        </>
      }
    >
      <EmptyState
        illustration={error ? 'cloud' : 'clipboard'}
        title={t(error ? 'imports.progress.paused' : 'imports.progress.title')}
        message={t(error ? 'imports.progress.pausedMessage' : 'imports.progress.message')}
      />
      <Card>
        <Row justify="space-between" isWrapping>
          <Text variant="display">{`${Math.floor((100 * done) / total)}%`}</Text>
          <Text variant="secondary" color="muted">
            {progressText}
          </Text>
        </Row>
        <ProgressBar
          label={progressText}
          total={total}
          segments={[{ value: done, color: 'primary' }]}
        />
      </Card>
    </Screen>
  );
}
