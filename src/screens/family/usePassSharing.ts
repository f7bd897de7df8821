import { formatPin } from '@kinlatch/domain/rules/passes';
import { useToast } from '../../components/feedback/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';

interface PassSharing {
  sharePass: (passId: string) => Promise<void>;
  isPreparing: boolean;
}

/** Opens the share sheet with the current QR image and PIN of a pickup contact who has no account. */
export function usePassSharing(): PassSharing {
  const { t } = useTranslation();
  const { share, crashReporter } = useServices();
  const { organisation } = useSession();
  const { formatInstant } = useFormatters();
  const showToast = useToast();
  const request = useAction('sharePickupPass');

  async function sharePass(passId: string): Promise<void> {
    const result = await request.run({ passId });
    if (!result.isSuccess) {
      showToast({ message: getErrorText(t, result.error), isError: true });
      return;
    }
    const { pass, qrPngBase64 } = result.output;
    try {
      await share.shareContent({
        message: t('family.share.message', {
          name: pass.collectorName,
          eventName: pass.eventName,
          organisationName: organisation.name,
          pin: formatPin(pass.pin),
          time: formatInstant(pass.expiresAt, 'dateTime'),
        }),
        file: {
          fileName: 'pickup-pass.png',
          mimeType: 'image/png',
          content: qrPngBase64,
          encoding: 'base64',
        },
      });
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('family.share.failed'), isError: true });
    }
  }

  return { sharePass, isPreparing: request.isRunning };
}
