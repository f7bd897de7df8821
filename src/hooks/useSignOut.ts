import { useConfirmation } from '../components/sheets/ConfirmationProvider';
import { useTranslation } from '../i18n/use-translation';
import { endSignIn } from '../services/auth/sign-in';
import { useServices } from './useServices';

/** Returns a function that signs out after a confirmation. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await endSignIn(services);
    }
  };
}
