import { encodeQrPayload, type QrPayload } from '@kinlatch/domain/rules/qr-payload';
import type { ReactElement } from 'react';
import { QrCode } from '../../components/media/QrCode';
import { useTranslation } from '../../i18n/use-translation';

export function PayloadQrCode({
  payload,
  size,
}: {
  payload: QrPayload;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  const label = t(payload.kind === 'pickup' ? 'family.pass.qrLabel' : 'family.code.qrLabel');
  return <QrCode value={encodeQrPayload(payload)} label={label} size={size} />;
}
