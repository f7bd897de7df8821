import type { ActionName } from '@kinlatch/domain/actions';
import type { ReactElement } from 'react';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { Sheet, type SheetProps } from '../../components/sheets/Sheet';
import type { ActionState } from '../../hooks/useAction';
import { useTranslation } from '../../i18n/use-translation';
import { SubmitButton } from '../shared/SubmitButton';

interface SheetFormProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'> {
  request: Pick<ActionState<ActionName>, 'isRunning' | 'error'>;
  submitLabel?: string;
  hasUnsavedChanges: boolean;
  onSubmit: () => void;
}

/** A short form in a sheet. Closing it with unsaved changes asks first. */
export function SheetForm({
  request,
  submitLabel,
  hasUnsavedChanges,
  onSubmit,
  onClose,
  ...sheetProps
}: SheetFormProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function confirmClose(): Promise<void> {
    const isConfirmed =
      !hasUnsavedChanges ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={confirmClose}
      footer={
        <SubmitButton
          label={submitLabel ?? t('common.save')}
          request={request}
          onSubmit={onSubmit}
        />
      }
    />
  );
}
