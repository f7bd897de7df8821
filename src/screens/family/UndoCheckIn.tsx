import type { FamilyChild } from '@kinlatch/domain/entities/family';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { Row } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';

/** Shown while the user can still undo their own check-in of `child`. */
export function UndoCheckIn({ child }: { child: FamilyChild }): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const showSuccess = useSuccessFeedback();
  const undoRequest = useAction('undoCheckIn');
  const now = useNow();
  const visit = child.visits.find(
    ({ undoableUntil }) => undoableUntil !== null && now <= undoableUntil,
  );
  if (!visit) {
    return null;
  }

  async function undoCheckIn(eventId: string): Promise<void> {
    const result = await undoRequest.run({ eventId, participantIds: [child.id] });
    const error = result.isSuccess
      ? result.output.results.find(item => item.status === 'refused')
      : result.error;
    if (error) {
      showToast({ message: getErrorText(t, error), isError: true });
    } else {
      showSuccess(t('family.checkIn.undone'));
    }
  }

  return (
    <Row gap={8} justify="space-between" isWrapping>
      <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
        {t('family.checkIn.undoHint')}
      </Text>
      <Button
        label={t('family.checkIn.undo')}
        accessibilityLabel={t('family.checkIn.undoLabel', { name: child.firstName })}
        variant="neutral"
        isCompact
        isBusy={undoRequest.isRunning}
        onPress={() => undoCheckIn(visit.eventId)}
      />
    </Row>
  );
}
