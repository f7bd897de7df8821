import { encodeQrPayload } from '@kinlatch/domain/rules/qr-payload';
import { toBuffer } from 'qrcode';

const PIXELS_PER_MODULE = 16;

export function renderQrPng(qrToken: string): Promise<Buffer> {
  return toBuffer(encodeQrPayload({ kind: 'pickup', qrToken }), { scale: PIXELS_PER_MODULE });
}
