import { useConfirmation } from '../components/sheets/ConfirmationProvider';
import { useTranslation } from '../i18n/use-translation';
import { endSignIn } from '../services/auth/sign-in';
import { countUnsentChanges } from '../services/queue/queue-storage';
import { useScope } from './useScope';
import { useServices } from './useServices';

/** Returns a function that signs out after a confirmation, which warns of unsent queue items. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { userId } = useScope();
  const requestConfirmation = useConfirmation();
  return async () => {
    const count = countUnsentChanges(services.storage, userId);
    const isConfirmed = await requestConfirmation({
      title: t(count > 0 ? 'checkIn.queue.signOut.title' : 'account.signOut.title'),
      message:
        count > 0 ? t('checkIn.queue.signOut.message', { count }) : t('account.signOut.message'),
      confirmLabel: t('account.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await endSignIn(services);
    }
  };
}
