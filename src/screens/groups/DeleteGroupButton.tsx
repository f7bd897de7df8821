import type { Group } from '@kinlatch/domain/entities/participant';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { DestructiveButton } from '../shared/DestructiveButton';
import { useGroupCounts } from './useGroupCounts';

interface DeleteGroupButtonProps {
  group: Group;
  onDeleted: () => void;
}

export function DeleteGroupButton({ group, onDeleted }: DeleteGroupButtonProps): ReactElement {
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const request = useAction('deleteGroup');
  const memberCount = useGroupCounts().get(group.id)?.memberCount ?? 0;

  async function deleteGroup(): Promise<void> {
    let result;
    // Each request takes one page of participants out of the group.
    do {
      result = await request.run({ groupId: group.id });
    } while (result.isSuccess && !result.output.isDeleted);
    if (result.isSuccess) {
      reportSuccess(t('groups.delete.done', { name: group.name }));
      onDeleted();
    }
  }

  return (
    <DestructiveButton
      label={
        request.isRunning && memberCount > 0
          ? t('groups.delete.progress', { count: memberCount })
          : t('groups.delete.action')
      }
      icon={Trash}
      confirmation={{
        title: t('groups.delete.title', { name: group.name }),
        message: t('groups.delete.message'),
        confirmLabel: t('common.delete'),
      }}
      request={request}
      onConfirm={deleteGroup}
    />
  );
}
