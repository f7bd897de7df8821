import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Asks before the user leaves a form that has unsaved changes. Returns a function that
 * leaves without asking, for use after a save: it goes back, or runs `navigate`.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = () => navigation.goBack()) => {
    isLeavingAllowed.current = true;
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      navigate();
    }
  };
}
