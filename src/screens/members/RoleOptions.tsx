import { ALL_ROLES, type Role } from '@kinlatch/domain/entities/membership';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Contact from 'lucide-react-native/icons/contact';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Icon } from '../../components/media/Icon';
import { useTranslation } from '../../i18n/use-translation';

export const ROLE_ICONS: Record<Role, LucideIcon> = {
  admin: ShieldCheck,
  volunteer: HeartHandshake,
  parent: Baby,
  pickup_contact: Contact,
};

interface RoleOptionsProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {ALL_ROLES.map(role => (
        <ListRow
          key={role}
          leading={<Icon icon={ROLE_ICONS[role]} color="primary" size={20} />}
          title={t(`common.roles.${role}`)}
          subtitle={t(`members.roleHints.${role}`)}
          selection={{ role: 'radio', isSelected: role === value }}
          onPress={() => onChange(role)}
        />
      ))}
    </ListGroup>
  );
}
