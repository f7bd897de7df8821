import type { OverrideRequest } from '@kinlatch/domain/entities/pickup';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { ConfirmationSlider } from '../../components/buttons/ConfirmationSlider';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { ErrorBanner } from '../shared/ErrorBanner';

interface RequestActionsProps {
  request: OverrideRequest;
  firstName: string;
}

/** An administrator approves or declines a pending request. Its author cancels it. */
export function RequestActions({ request: { id }, firstName }: RequestActionsProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const approval = useAction('approveOverride');
  const closure = useAction(isAdmin ? 'declineOverride' : 'cancelOverride');
  const closureName = isAdmin ? 'decline' : 'cancel';

  async function approveRequest(): Promise<void> {
    closure.reset();
    await approval.run({ id });
  }

  async function closeRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`pickup.review.${closureName}.title`),
      message: t('pickup.review.closeMessage', { name: firstName }),
      confirmLabel: t(`pickup.review.${closureName}.confirm`),
      cancelLabel: t('pickup.review.keepOpen'),
      isDestructive: true,
    });
    if (isConfirmed) {
      approval.reset();
      await closure.run({ id });
    }
  }

  return (
    <>
      <ErrorBanner error={approval.error} onRetry={approveRequest} />
      <ErrorBanner error={closure.error} onRetry={() => closure.run({ id })} />
      {isAdmin && (
        <ConfirmationSlider
          label={t('pickup.review.slide')}
          accessibilityLabel={t('pickup.review.approve', { name: firstName })}
          isDisabled={!isOnline || closure.isRunning}
          onConfirm={approveRequest}
        />
      )}
      <Button
        variant={isAdmin ? 'dangerTinted' : 'neutral'}
        label={t(`pickup.review.${closureName}.label`)}
        isBusy={closure.isRunning}
        isDisabled={!isOnline || approval.isRunning}
        onPress={closeRequest}
      />
    </>
  );
}
