import type { ActionName } from '@kinlatch/domain/actions';
import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '../../components/sheets/Sheet';
import type { ActionState } from '../../hooks/useAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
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
  const confirmDiscard = useDiscardConfirmation();

  async function confirmClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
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
