import { useCallback } from 'react';
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** iOS detects QR codes in the system's camera pipeline. use-qr-output.android.ts is the Android implementation. */
export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) => {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
    [onScan],
  );
  return useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned });
}
