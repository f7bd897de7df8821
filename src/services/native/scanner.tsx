import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import type { ScannerService, ScannerViewProps } from '../device/picker-services';
import { crashReporter } from './crash-reporter';
import { useQrOutput } from './use-qr-output';

function ScannerView({
  isActive,
  isTorchOn,
  onScan,
  onUnavailable,
}: ScannerViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const qrOutput = useQrOutput(onScan);

  // useCameraDevice is undefined both while it loads and without a camera, and Camera throws for the latter.
  useEffect(() => {
    if (!device) {
      VisionCamera.createDeviceFactory().then(
        factory => factory.getDefaultCamera('back') ?? onUnavailable(),
        onUnavailable,
      );
    }
  }, [device, onUnavailable]);

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[qrOutput]}
      torchMode={device.hasTorch && isActive ? torchMode : undefined}
      allowHapticsAndSystemSoundsPlayback
      onError={crashReporter.reportError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scanner: ScannerService = { ScannerView };
