import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { hasDutyBegun, isDutyExpected, isDutyPending } from '@kinlatch/domain/rules/duties';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { type MenuItem, MenuSheet } from '../../components/sheets/MenuSheet';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';

/** An administrator's commands for a duty, including the answers that they may give for its assignee. */
export function DutyMenu({ duty }: { duty: Duty }): ReactElement {
  const { id: dutyId, eventId, title } = duty;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const leaveScreen = useScreenExit();
  const { settings } = useSession().organisation;
  const now = useNow();
  const requestConfirmation = useConfirmation();
  const reportResult = useResultFeedback();
  const updateDutyStatus = useAction('updateDutyStatus');
  const deleteDuty = useAction('deleteDuty');
  const [isOpen, setIsOpen] = useState(false);

  async function submitStatus(status: 'confirmed' | 'done'): Promise<void> {
    const result = await updateDutyStatus.run({ dutyId, status });
    reportResult(result, t(`volunteers.statusChanged.${status}`, { title }));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('volunteers.deleteTitle', { name: title }),
      message: t(
        isDutyExpected(duty, now)
          ? 'volunteers.duty.deleteAssigned'
          : 'volunteers.duty.deleteMessage',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const result = await deleteDuty.run({ dutyId });
      reportResult(result, t('volunteers.deleted', { name: title }));
      if (result.isSuccess) {
        leaveScreen();
      }
    }
  }

  const items: (MenuItem | false)[] = [
    duty.status !== 'cancelled' && {
      icon: Pencil,
      label: t('volunteers.duty.edit'),
      subtitle: t('volunteers.duty.editHint'),
      onPress: () => navigate('DutyEdit', { eventId, dutyId }),
    },
    duty.status === 'assigned' && {
      icon: Check,
      label: t('volunteers.actions.markConfirmed'),
      onPress: () => submitStatus('confirmed'),
    },
    isDutyPending(duty) &&
      hasDutyBegun(duty, settings, now) && {
        icon: CheckCheck,
        label: t('volunteers.actions.markDone'),
        onPress: () => submitStatus('done'),
      },
    duty.status === 'done' && {
      icon: Undo,
      label: t('volunteers.actions.markNotDone'),
      onPress: () => submitStatus('confirmed'),
    },
    {
      icon: Trash,
      label: t('volunteers.duty.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        isDisabled={updateDutyStatus.isRunning || deleteDuty.isRunning}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
