import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Button } from '../../components/buttons/Button';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { usePermission } from '../../hooks/usePermission';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/use-translation';

const ICONS = {
  location: { request: MapPin, denied: MapPinOff },
  notifications: { request: BellRing, denied: BellOff },
};

interface PermissionCardProps {
  kind: keyof typeof ICONS;
  onGranted?: () => void;
  /** Shown once the user has dismissed this card. */
  fallback?: ReactNode;
}

/** Explains a permission before the system prompt. After a denial it names the fallback and links to system settings. */
export function PermissionCard({ kind, onGranted, fallback }: PermissionCardProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = usePermission(kind);
  const [isDismissed, setIsDismissed] = useStoredValue({
    name: `isPermissionCardDismissed/${kind}`,
    lifetime: 'device',
    defaultValue: false,
  });
  if (isDismissed || status === null || status === 'unavailable') {
    return fallback;
  }

  async function askForPermission(): Promise<void> {
    if ((await requestPermission()) === 'granted') {
      onGranted?.();
    }
  }

  const isDenied = status === 'denied';
  return (
    <Card>
      <Row align="flex-start">
        <IconTile
          icon={ICONS[kind][isDenied ? 'denied' : 'request']}
          tone={isDenied ? 'neutral' : 'primary'}
        />
        <Stack gap={2} isFlexible>
          <Text weight="semibold" maxFontSizeMultiplier={1.5}>
            {t(`family.permission.${kind}.${isDenied ? 'deniedTitle' : 'title'}`)}
          </Text>
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
            {t(`family.permission.${kind}.${isDenied ? 'deniedMessage' : 'message'}`)}
          </Text>
        </Stack>
      </Row>
      <Row gap={8} isWrapping>
        <Button
          label={t('family.permission.notNow')}
          variant="neutral"
          isCompact
          isFlexible
          onPress={() => setIsDismissed(true)}
        />
        <Button
          label={t(isDenied ? 'common.openSettings' : `family.permission.${kind}.allow`)}
          variant="tinted"
          isCompact
          isFlexible
          onPress={isDenied ? openSettings : askForPermission}
        />
      </Row>
    </Card>
  );
}
