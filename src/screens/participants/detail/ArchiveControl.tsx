import type { Participant } from '@kinlatch/domain/entities/participant';
import { DAY_MS } from '@kinlatch/domain/time';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/lists/Card';
import { Text } from '../../../components/text/Text';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { useSuccessFeedback } from '../../../hooks/useSuccessFeedback';
import { useTranslation } from '../../../i18n/use-translation';
import { formatDays } from '../../settings/format-duration';
import { DestructiveButton } from '../../shared/DestructiveButton';
import { ErrorBanner } from '../../shared/ErrorBanner';

/** The Archive button of an active participant, or the deletion date and Restore button of an archived one. */
export function ArchiveControl({ participant }: { participant: Participant }): ReactElement {
  const { id: participantId, archivedAt, firstName } = participant;
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { retentionDays } = useSession().organisation.settings;
  const reportSuccess = useSuccessFeedback();
  const request = useAction(archivedAt === null ? 'archiveParticipant' : 'restoreParticipant');

  async function sendRequest(): Promise<void> {
    if ((await request.run({ participantId })).isSuccess) {
      const outcome = archivedAt === null ? 'done' : 'restored';
      reportSuccess(t(`participants.archive.${outcome}`, { name: firstName }));
    }
  }

  return archivedAt === null ? (
    <DestructiveButton
      label={t('participants.archive.action', { name: firstName })}
      icon={Archive}
      confirmation={{
        title: t('participants.archive.confirmTitle', { name: firstName }),
        message: t('participants.archive.confirmMessage', {
          name: firstName,
          duration: formatDays(t, retentionDays),
        }),
        confirmLabel: t('participants.archive.confirm'),
      }}
      request={request}
      onConfirm={sendRequest}
    />
  ) : (
    <Card>
      <Text color="muted">
        {t('participants.archive.notice', {
          name: firstName,
          date: formatInstant(archivedAt + retentionDays * DAY_MS, 'dateWithYear'),
        })}
      </Text>
      <ErrorBanner error={request.error} onRetry={sendRequest} />
      <Button
        label={t('participants.archive.restore', { name: firstName })}
        icon={ArchiveRestore}
        isCompact
        isBusy={request.isRunning}
        onPress={sendRequest}
      />
    </Card>
  );
}
