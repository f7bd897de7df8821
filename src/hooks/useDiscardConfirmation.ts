import { useConfirmation } from '../components/sheets/ConfirmationProvider';
import { useTranslation } from '../i18n/use-translation';

/** Returns a function that asks whether to discard unsaved changes, and resolves to the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
