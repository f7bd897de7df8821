import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so the same text repeats. */
  onScan: (text: string) => void;
  /** Called when the device has no usable camera. */
  onUnavailable: () => void;
}

export interface ScannerService {
  /** Fills its parent with the camera preview. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoPickerService {
  /** Resolves to a square, cropped JPEG in base64, or null when the user cancels. */
  pickPhoto: (source: PhotoSource) => Promise<string | null>;
}

export interface DatePickerDialogProps {
  title: string;
  mode: 'date' | 'time';
  /** Wall-clock value without a time zone: `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface DatePickerService {
  /** Open while mounted. */
  DatePickerDialog: ComponentType<DatePickerDialogProps>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBase64: () => Promise<string>;
}

export interface DocumentPickerService {
  /** Resolves to null when the user cancels. */
  pickCsvFile: () => Promise<PickedDocument | null>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface ShareService {
  /** Opens the share sheet. Resolves when it closes, also on cancel. */
  shareContent: (content: { message?: string; file?: SharedFile }) => Promise<void>;
}
