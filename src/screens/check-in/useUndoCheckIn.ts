import type { RosterEntry } from '@kinlatch/domain/rules/station';
import { useToast } from '../../components/feedback/ToastProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { listFirstNames } from './family-names';

export function useUndoCheckIn(eventId: string): (entries: readonly RosterEntry[]) => void {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { haptics } = useServices();
  const queue = useOfflineQueue();
  const showToast = useToast();
  return entries => {
    queue.undoCheckIn({ eventId, participantIds: entries.map(({ id }) => id) });
    haptics.playFeedback('warning');
    showToast({
      message: t('checkIn.result.undone', { names: formatList(listFirstNames(entries)) }),
    });
  };
}
