import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Row } from '../../components/layout/Stack';
import { useTranslation } from '../../i18n/use-translation';

export function StationButtons({
  eventId,
  canCheckIn,
}: {
  eventId: string;
  canCheckIn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Row gap={10} isWrapping>
      {canCheckIn && (
        <Button
          isCompact
          isFlexible
          icon={ClipboardCheck}
          label={t('events.checkIn')}
          onPress={() =>
            navigate('Tabs', { screen: 'StationTab', params: { eventId } }, { pop: true })
          }
        />
      )}
      <Button
        isCompact
        isFlexible
        variant={canCheckIn ? 'tinted' : 'primary'}
        icon={ShieldCheck}
        label={t('events.verifyPickup')}
        onPress={() => navigate('Scanner')}
      />
    </Row>
  );
}
