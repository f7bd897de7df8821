import type { Membership } from '@kinlatch/domain/entities/membership';
import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { useDocument } from '../../hooks/useFirestore';
import { useTranslation } from '../../i18n/use-translation';
import { OrganisationLogo } from '../shared/OrganisationLogo';

interface OrganisationRowProps {
  membership: Membership;
  isOpen: boolean;
  onPress: () => void;
}

export function OrganisationRow({
  membership,
  isOpen,
  onPress,
}: OrganisationRowProps): ReactElement {
  const { t } = useTranslation();
  const organisation = useDocument('organisations', membership.orgId).data ?? {
    id: membership.orgId,
    name: membership.organisationName,
    logoPhotoId: null,
    brandColor: DEFAULT_BRAND_COLOR,
  };
  return (
    <ListRow
      leading={<OrganisationLogo organisation={organisation} size={52} />}
      title={organisation.name}
      subtitle={t(`common.roles.${membership.role}`)}
      badge={isOpen ? { label: t('account.picker.current'), tone: 'primary' } : undefined}
      onPress={onPress}
    />
  );
}
