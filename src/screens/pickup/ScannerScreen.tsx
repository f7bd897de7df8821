import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useCallback, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { CameraScanner } from './CameraScanner';
import { ParticipantChooser } from './ParticipantChooser';

/** Without a camera, or without permission to use it, this is the first step of PIN entry. */
export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = usePermission('camera');
  const [hasCamera, setHasCamera] = useState(true);
  const handleUnavailable = useCallback(() => setHasCamera(false), []);

  if (status === null) {
    return (
      <Screen title={t('common.tabs.scan')} backIcon="close" background="ink" headerColor="white">
        {null}
      </Screen>
    );
  }
  if (status === 'granted' && hasCamera) {
    return <CameraScanner onUnavailable={handleUnavailable} />;
  }
  if (status === 'undetermined') {
    return (
      <Screen
        title={t('common.tabs.scan')}
        backIcon="close"
        footer={
          <>
            <Button icon={Camera} label={t('pickup.camera.allow')} onPress={requestPermission} />
            <Button
              variant="neutral"
              icon={Keyboard}
              label={t('pickup.scanner.enterPin')}
              onPress={() => navigation.navigate('PickupSearch')}
            />
          </>
        }
      >
        <EmptyState
          illustration="camera"
          title={t('pickup.camera.title')}
          message={t('pickup.camera.message')}
        />
      </Screen>
    );
  }

  const isDenied = status === 'denied';
  return (
    <Screen title={t('pickup.search.title')} backIcon="close" layout="fixed">
      <ParticipantChooser
        notice={
          <Banner
            tone="info"
            icon={CameraOff}
            title={t(isDenied ? 'pickup.camera.denied' : 'pickup.camera.unavailable')}
            message={t('pickup.camera.fallback')}
            actions={isDenied ? [{ label: t('common.openSettings'), onPress: openSettings }] : []}
          />
        }
      />
    </Screen>
  );
}
