import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from '../components/sheets/ConfirmationProvider';
import { useTranslation } from '../i18n/use-translation';

/**
 * Asks before the user leaves a form that has unsaved changes. Returns a function that
 * leaves without asking, for use after a save: it goes back, or runs `navigate`.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = () => navigation.goBack()) => {
    isLeavingAllowed.current = true;
    navigate();
  };
}
