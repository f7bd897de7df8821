import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { useConfirmation } from '../../../components/sheets/ConfirmationProvider';
import { useAction } from '../../../hooks/useAction';
import { useSuccessFeedback } from '../../../hooks/useSuccessFeedback';
import { useTranslation } from '../../../i18n/use-translation';
import { ErrorBanner } from '../../shared/ErrorBanner';

interface RemoveContactButtonProps {
  kind: 'guardians' | 'emergency';
  participantId: string;
  contact: { id: string; name: string };
  /** The participant has no other contact of this kind, so removal blocks check-in. */
  isLast: boolean;
  onRemoved: () => void;
}

export function RemoveContactButton({
  kind,
  participantId,
  contact: { id, name },
  isLast,
  onRemoved,
}: RemoveContactButtonProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const reportSuccess = useSuccessFeedback();
  const request = useAction(kind === 'guardians' ? 'removeGuardian' : 'removeEmergencyContact');

  async function removeContact(): Promise<void> {
    if ((await request.run({ id, participantId })).isSuccess) {
      reportSuccess(t('participants.contacts.removed', { name }));
      onRemoved();
    }
  }

  async function confirmRemoval(): Promise<void> {
    const consequence = t(`participants.${kind}.removeMessage`);
    const isConfirmed = await requestConfirmation({
      title: t('participants.contacts.removeTitle', { name }),
      message: isLast ? `${consequence} ${t('participants.contacts.lastWarning')}` : consequence,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeContact();
    }
  }

  return (
    <>
      <ErrorBanner error={request.error} onRetry={removeContact} />
      <Button
        label={t(`participants.${kind}.remove`)}
        icon={Trash}
        variant="dangerTinted"
        isBusy={request.isRunning}
        onPress={confirmRemoval}
      />
    </>
  );
}
