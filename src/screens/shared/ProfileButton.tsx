import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/buttons/Touchable';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { PersonAvatar } from './PersonAvatar';

export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { displayName, photoId } = useSession().membership;
  return (
    <Touchable label={t('common.profile')} hitSlop={2} onPress={() => navigate('Profile')}>
      <PersonAvatar name={displayName} photoId={photoId} />
    </Touchable>
  );
}
