import type { SeriesScope } from '@kinlatch/domain/contracts/events';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { ErrorBanner } from '../shared/ErrorBanner';
import { SeriesScopeChoice } from './SeriesScopeChoice';

export function CancelEventSheet({
  event,
  onClose,
}: {
  event: OrgEvent;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const cancelEvent = useAction('cancelEvent');
  const hasEnded = useNow() > event.endsAt;
  const [scope, setScope] = useState<SeriesScope>('single');

  async function submitCancellation(): Promise<void> {
    const result = await cancelEvent.run({ eventId: event.id, scope });
    if (result.isSuccess) {
      reportSuccess(t('events.cancel.done', { name: event.name }));
      onClose();
    }
  }

  return (
    <Sheet
      title={t('events.cancel.title', { name: event.name })}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={cancelEvent.error} onRetry={submitCancellation} />
          <Button
            variant="danger"
            label={t(`events.cancel.confirm.${scope}`)}
            isBusy={cancelEvent.isRunning}
            onPress={submitCancellation}
          />
          <Button variant="neutral" label={t('events.cancel.keep')} onPress={onClose} />
        </>
      }
    >
      {event.seriesId !== null && !hasEnded && (
        <SeriesScopeChoice event={event} value={scope} onChange={setScope} />
      )}
      <Text color="muted">
        {t(hasEnded ? 'events.cancel.pastMessage' : 'events.cancel.message')}
      </Text>
    </Sheet>
  );
}
