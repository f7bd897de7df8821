import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/buttons/Touchable';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { InboxButton } from '../inbox/InboxButton';
import { PersonAvatar } from '../shared/PersonAvatar';

export function HomeTitleBar(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { organisation, membership } = useSession();
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <Row>
      <Touchable label={t('home.profile')} hitSlop={2} onPress={() => navigate('Profile')}>
        <PersonAvatar name={membership.displayName} photoId={membership.photoId} />
      </Touchable>
      <Stack gap={0} isFlexible>
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {organisation.name}
        </Text>
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.2}>
          {formatDate(today, 'weekdayDate')}
        </Text>
      </Stack>
      <InboxButton />
    </Row>
  );
}
