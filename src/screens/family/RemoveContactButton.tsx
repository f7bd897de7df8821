import type { ChildIdentity, PickupContactSummary } from '@kinlatch/domain/entities/family';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { useToast } from '../../components/feedback/ToastProvider';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import { isRetryable } from '../../services/firebase/request-error';

interface RemoveContactButtonProps {
  contact: PickupContactSummary;
  childOptions: ChildIdentity[];
  onRemoved: () => void;
}

export function RemoveContactButton({
  contact,
  childOptions,
  onRemoved,
}: RemoveContactButtonProps): ReactElement {
  const { t } = useTranslation();
  const showSuccess = useSuccessFeedback();
  const { formatList } = useFormatters();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const removal = useAction('removePickupContact');
  const { id, name, participantIds } = contact;

  async function removeContact(): Promise<void> {
    const [participantId = '', ...otherParticipantIds] = participantIds;
    const result = await removal.run({ id, participantId, otherParticipantIds });
    if (result.isSuccess) {
      showSuccess(t('family.contacts.removed', { name }));
      onRemoved();
    } else {
      const action = isRetryable(result.error)
        ? { label: t('common.retry'), onPress: removeContact }
        : undefined;
      showToast({ message: getErrorText(t, result.error), isError: true, action });
    }
  }

  async function confirmRemoval(): Promise<void> {
    const names = childOptions
      .filter(child => participantIds.includes(child.id))
      .map(child => child.firstName);
    const isConfirmed = await requestConfirmation({
      title: t('family.contacts.removeTitle', { name }),
      message: t('family.contacts.removeMessage', { names: formatList(names) }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeContact();
    }
  }

  return (
    <IconButton
      icon={Trash}
      label={t('family.contacts.remove')}
      variant="dangerTinted"
      isDisabled={removal.isRunning}
      onPress={confirmRemoval}
    />
  );
}
