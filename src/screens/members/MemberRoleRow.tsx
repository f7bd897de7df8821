import type { Membership, Role } from '@kinlatch/domain/entities/membership';
import { type ReactElement, useState } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { Sheet } from '../../components/sheets/Sheet';
import { useAction } from '../../hooks/useAction';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { ROLE_ICONS, RoleOptions } from './RoleOptions';

export function MemberRoleRow({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const reportResult = useResultFeedback();
  const requestConfirmation = useConfirmation();
  const updateMembership = useAction('updateMembership');
  const [isOpen, setIsOpen] = useState(false);

  async function changeRole(role: Role): Promise<void> {
    setIsOpen(false);
    if (role === membership.role) {
      return;
    }
    const parameters = { name: membership.displayName, role: t(`common.roles.${role}`) };
    const isConfirmed = await requestConfirmation({
      title: t('members.role.confirmTitle', parameters),
      message: t(`members.role.consequences.${role}`),
      confirmLabel: t('members.role.confirm'),
    });
    if (isConfirmed) {
      const result = await updateMembership.run({ userId: membership.userId, role });
      reportResult(result, t('members.role.changed', parameters));
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={ROLE_ICONS[membership.role]} />}
        title={t('members.filters.role')}
        value={t(`common.roles.${membership.role}`)}
        isDisabled={updateMembership.isRunning}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('members.filters.role')}
          subtitle={membership.displayName}
          onClose={() => setIsOpen(false)}
        >
          <RoleOptions value={membership.role} onChange={changeRole} />
        </Sheet>
      )}
    </>
  );
}
