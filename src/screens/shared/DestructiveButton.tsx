import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { type Confirmation, useConfirmation } from '../../components/sheets/ConfirmationProvider';
import type { RequestError } from '../../services/firebase/request-error';
import { ErrorBanner } from './ErrorBanner';

interface DestructiveButtonProps extends Pick<ButtonProps, 'label' | 'icon'> {
  confirmation: Omit<Confirmation, 'isDestructive'>;
  /** The action that `onConfirm` runs. */
  request: { isRunning: boolean; error: RequestError | undefined };
  onConfirm: () => void;
}

/** A button that asks before it acts, under its retry banner. A retry does not ask again. */
export function DestructiveButton({
  confirmation,
  request,
  onConfirm,
  ...button
}: DestructiveButtonProps): ReactElement {
  const requestConfirmation = useConfirmation();

  async function confirmAction(): Promise<void> {
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) {
      onConfirm();
    }
  }

  return (
    <>
      <ErrorBanner error={request.error} onRetry={onConfirm} />
      <Button
        {...button}
        variant="dangerTinted"
        isBusy={request.isRunning}
        onPress={confirmAction}
      />
    </>
  );
}
