import type { PassState, PickupPass } from '@kinlatch/domain/entities/family';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Row, Stack } from '../../components/layout/Stack';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { usePassRenewal } from './usePassRenewal';

interface UnusablePassProps {
  pass: PickupPass;
  state: Exclude<PassState, 'active'>;
}

/** Takes the place of the QR code and PIN of a locked or expired pass. */
export function UnusablePass({ pass, state }: UnusablePassProps): ReactElement {
  const { t } = useTranslation();
  const { renewPass, isRenewing } = usePassRenewal(pass);
  const isLocked = state === 'locked';
  return (
    <Stack>
      <Row>
        <IconTile
          icon={isLocked ? Lock : ClockAlert}
          tone={isLocked ? 'danger' : 'warning'}
          size={56}
        />
        <Stack gap={0} isFlexible>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {t(`family.pass.${state}.title`)}
          </Text>
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
            {t(`family.pass.${state}.message`)}
          </Text>
        </Stack>
      </Row>
      {renewPass ? (
        <Button
          icon={RefreshCw}
          label={t('family.pass.renew')}
          isBusy={isRenewing}
          onPress={renewPass}
        />
      ) : (
        <Banner tone="neutral" icon={RefreshCw} message={t('family.pass.askGuardian')} />
      )}
    </Stack>
  );
}
