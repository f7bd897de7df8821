import { hasGeofence } from '@kinlatch/domain/rules/arrival';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { useCurrentEvents } from '../../hooks/useCurrentEvents';
import { useIsGeofenceEnabled } from '../../hooks/useGeofence';
import { usePermission } from '../../hooks/usePermission';
import { usePreferences } from '../../hooks/usePreferences';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/use-translation';
import type { StorageKey } from '../../services/storage/stored-values';

const IS_DISMISSED_KEY: StorageKey<boolean> = {
  name: 'isLocationCardDismissed',
  lifetime: 'device',
  defaultValue: false,
};

/** Explains the geofence before the system prompt. After a denial it names the fallback and links to system settings. */
export function LocationCard(): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = usePermission('location');
  const { isLoaded, updatePreferences } = usePreferences();
  const isGeofenceEnabled = useIsGeofenceEnabled();
  const hasGeofencedEvent = useCurrentEvents().data?.some(hasGeofence);
  const [isDismissed, setIsDismissed] = useStoredValue(IS_DISMISSED_KEY);
  const isAvailable = isLoaded && hasGeofencedEvent && status !== null && status !== 'unavailable';
  if (!isAvailable || isGeofenceEnabled || isDismissed) {
    return null;
  }

  async function enableGeofence(): Promise<void> {
    if ((await requestPermission()) === 'granted') {
      await updatePreferences({ usesGeofence: true });
    }
  }

  const isDenied = status === 'denied';
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={isDenied ? MapPinOff : MapPin} tone={isDenied ? 'neutral' : 'primary'} />
        <Stack gap={2} isFlexible>
          <Text weight="semibold" maxFontSizeMultiplier={1.5}>
            {t(isDenied ? 'family.location.deniedTitle' : 'family.location.title')}
          </Text>
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
            {t(isDenied ? 'family.location.deniedMessage' : 'family.location.message')}
          </Text>
        </Stack>
      </Row>
      <Row gap={8} isWrapping>
        <Button
          label={t('family.location.notNow')}
          variant="neutral"
          isCompact
          isFlexible
          onPress={() => setIsDismissed(true)}
        />
        <Button
          label={t(isDenied ? 'common.openSettings' : 'family.location.allow')}
          variant="tinted"
          isCompact
          isFlexible
          onPress={isDenied ? openSettings : enableGeofence}
        />
      </Row>
    </Card>
  );
}
