import type { Membership } from '@kinlatch/domain/entities/membership';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { CallButton } from '../shared/CallButton';

export function MemberContactRows({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { displayName, email, phone } = membership;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Mail} tone="neutral" />}
        title={t('common.fields.email')}
        subtitle={email}
      />
      {phone !== null && (
        <ListRow
          leading={<IconTile icon={Smartphone} tone="neutral" />}
          title={t('common.fields.phone')}
          subtitle={formatPhone(phone)}
          trailing={<CallButton name={displayName} phone={phone} />}
        />
      )}
    </ListGroup>
  );
}
