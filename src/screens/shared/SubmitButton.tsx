import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import type { RequestError } from '../../services/firebase/request-error';
import { ErrorBanner } from './ErrorBanner';

interface SubmitButtonProps {
  label: string;
  /** The action that `onSubmit` runs. */
  request: { isRunning: boolean; error: RequestError | undefined };
  onSubmit: () => void;
}

/** A submit button under its retry banner, for the footer of a sheet or a screen. */
export function SubmitButton({ label, request, onSubmit }: SubmitButtonProps): ReactElement {
  return (
    <>
      <ErrorBanner error={request.error} onRetry={onSubmit} />
      <Button label={label} isBusy={request.isRunning} onPress={onSubmit} />
    </>
  );
}
