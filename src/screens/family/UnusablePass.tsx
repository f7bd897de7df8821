import type { PassState, PickupPass } from '@kinlatch/domain/entities/family';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Stack } from '../../components/layout/Stack';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { usePassRenewal } from './usePassRenewal';

interface UnusablePassProps {
  pass: PickupPass;
  state: Exclude<PassState, 'active'>;
  iconSize: number;
}

/** Takes the place of the QR code and PIN of a locked or expired pass. */
export function UnusablePass({ pass, state, iconSize }: UnusablePassProps): ReactElement {
  const { t } = useTranslation();
  const { renewPass, isRenewing } = usePassRenewal(pass);
  const isLocked = state === 'locked';
  return (
    <Stack>
      <Stack gap={8} align="center">
        <IconTile
          icon={isLocked ? Lock : ClockAlert}
          tone={isLocked ? 'danger' : 'warning'}
          size={iconSize}
        />
        <Stack gap={2} style={styles.text}>
          <Text role="heading" variant="title" align="center">
            {t(`family.pass.${state}.title`)}
          </Text>
          <Text variant="secondary" color="muted" align="center" maxFontSizeMultiplier={1.5}>
            {t(`family.pass.${state}.message`)}
          </Text>
        </Stack>
      </Stack>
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

const styles = StyleSheet.create({ text: { width: '100%', marginBottom: 4 } });
