import type { Organisation } from '@kinlatch/domain/entities/organisation';
import { type ReactElement, useMemo } from 'react';
import { Avatar } from '../../components/media/Avatar';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { createColors } from '../../themes/colors';

interface OrganisationLogoProps {
  organisation: Pick<Organisation, 'id' | 'name' | 'logoPhotoId' | 'brandColor'>;
  size?: number;
}

/** The logo, or the organisation's initials on its brand colour. */
export function OrganisationLogo({
  organisation: { id, name, logoPhotoId, brandColor },
  size,
}: OrganisationLogoProps): ReactElement {
  const { primary } = useMemo(() => createColors(brandColor, false), [brandColor]);
  return (
    <Avatar
      name={name}
      photoUri={usePhotoUri(logoPhotoId, id)}
      shape="square"
      size={size}
      darkFill={primary}
    />
  );
}
