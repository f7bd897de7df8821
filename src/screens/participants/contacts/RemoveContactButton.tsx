import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useSuccessFeedback } from '../../../hooks/useSuccessFeedback';
import { useTranslation } from '../../../i18n/use-translation';
import { DestructiveButton } from '../../shared/DestructiveButton';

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
  const reportSuccess = useSuccessFeedback();
  const request = useAction(kind === 'guardians' ? 'removeGuardian' : 'removeEmergencyContact');

  async function removeContact(): Promise<void> {
    if ((await request.run({ id, participantId })).isSuccess) {
      reportSuccess(t('participants.contacts.removed', { name }));
      onRemoved();
    }
  }

  const consequence = t(`participants.${kind}.removeMessage`);
  return (
    <DestructiveButton
      label={t(`participants.${kind}.remove`)}
      icon={Trash}
      confirmation={{
        title: t('participants.contacts.removeTitle', { name }),
        message: isLast ? `${consequence} ${t('participants.contacts.lastWarning')}` : consequence,
        confirmLabel: t('common.remove'),
      }}
      request={request}
      onConfirm={removeContact}
    />
  );
}
