import { useIsFocused, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Signature from 'lucide-react-native/icons/signature';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../themes/theme';
import { CameraShade } from './CameraShade';
import { useOverrideLabel } from './useOverrideLabel';
import { useScanHandler } from './useScanHandler';
import { Viewfinder } from './Viewfinder';

/** The camera stays on offline, because a family's check-in code needs no connection. */
export function CameraScanner({ onUnavailable }: { onUnavailable: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const overrideLabel = useOverrideLabel();
  const { ScannerView } = useServices().scanner;
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const isOnline = useIsOnline();
  const { status, handleScan } = useScanHandler();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const shownStatus = isOnline ? status : 'offline';
  const isNotice = shownStatus !== 'ready' && shownStatus !== 'verifying';
  const isDisconnected = shownStatus === 'offline' || shownStatus === 'unreachable';
  const title = t(`pickup.scanner.${shownStatus}.title`);
  useAnnouncement(isFocused ? title : undefined);

  return (
    <Screen
      title={t('common.tabs.scan')}
      backIcon="close"
      background="ink"
      headerColor="white"
      headerRight={
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'pickup.scanner.torchOff' : 'pickup.scanner.torchOn')}
          variant="overlay"
          color={isTorchOn ? 'gold' : 'white'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      backdrop={
        <>
          <ScannerView
            isActive={isActive}
            isTorchOn={isTorchOn && isActive}
            onScan={handleScan}
            onUnavailable={onUnavailable}
          />
          <CameraShade />
        </>
      }
      footer={
        <Button
          variant="overlay"
          icon={isOnline ? Keyboard : Signature}
          label={isOnline ? t('pickup.scanner.enterPin') : overrideLabel}
          onPress={() => navigation.navigate('PickupSearch')}
        />
      }
    >
      <Stack gap={28} align="center" justify="center" isFlexible>
        <Viewfinder color={isNotice ? 'gold' : 'white'}>
          {shownStatus === 'verifying' && <ActivityIndicator size="large" color={colors.white} />}
          {isNotice && (
            <Icon icon={isDisconnected ? WifiOff : CircleAlert} color="gold" size={48} />
          )}
        </Viewfinder>
        <Stack gap={4}>
          <Text role="heading" variant="title" weight="semibold" color="white" align="center">
            {title}
          </Text>
          <Text variant="secondary" color="white" align="center" maxFontSizeMultiplier={1.5}>
            {t(`pickup.scanner.${shownStatus}.message`)}
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}
