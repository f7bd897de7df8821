import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { endSignIn } from '../../services/auth/sign-in';
import type { RequestError } from '../../services/firebase/request-error';
import { sendAction } from '../../services/firebase/send-action';
import { generateId } from '../../utils/generate-id';

interface AccountDeletion {
  deleteAccount: () => Promise<void>;
  isRunning: boolean;
  error: RequestError | undefined;
}

/**
 * Deletes the account, then signs out. It bypasses `useAction`, because the deleted membership
 * closes the organisation and resets the store before the response arrives.
 */
export function useAccountDeletion(): AccountDeletion {
  const services = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<RequestError>();

  async function deleteAccount(): Promise<void> {
    setIsRunning(true);
    setError(undefined);
    const result = await sendAction(services, {
      action: 'deleteAccount',
      orgId: null,
      requestId: generateId(),
      input: {},
    });
    if (result.isSuccess) {
      await endSignIn(services);
    } else {
      setIsRunning(false);
      setError(result.error);
    }
  }

  return { deleteAccount, isRunning, error };
}
