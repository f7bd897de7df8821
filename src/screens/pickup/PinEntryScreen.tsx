import { isPickupRefusal } from '@kinlatch/domain/contracts/pickup-verification';
import { parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import { getFullName } from '@kinlatch/domain/entities/participant';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { CodeInput, type CodeInputRef } from '../../components/inputs/CodeInput';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { isRetryable, type RequestError } from '../../services/firebase/request-error';
import { useTheme } from '../../themes/theme';
import type { ScreenProps } from '../../types/navigation';
import { ErrorBanner } from '../shared/ErrorBanner';
import { PersonAvatar } from '../shared/PersonAvatar';
import { QueryView } from '../shared/QueryView';
import { ConnectBanner } from './ConnectBanner';
import { useIsShortWindow } from './useIsShortWindow';
import { useOverrideLabel } from './useOverrideLabel';
import { usePickupSubject } from './usePickupSubject';

function isWrongPin(error: RequestError): boolean {
  return error.reasonCode === 'not_authorised' && error.cause === 'wrong_pin';
}

export function PinEntryScreen({ navigation, route }: ScreenProps<'PinEntry'>): ReactElement {
  const { attendanceId } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const overrideLabel = useOverrideLabel();
  const photoSize = useIsShortWindow() ? 64 : 104;
  const subjectQuery = usePickupSubject(parseAttendanceId(attendanceId).participantId);
  const { run: verifyPickup, isRunning, error } = useAction('verifyPickup');
  const codeInput = useRef<CodeInputRef>(null);
  const latestPin = useRef('');
  const wrongPinText =
    error && isWrongPin(error) ? t('pickup.pin.wrong', { count: error.remainingTries }) : undefined;
  useAnnouncement(wrongPinText);

  async function submitPin(pin: string): Promise<void> {
    const credential = { attendanceId, pin };
    latestPin.current = pin;
    const result = await verifyPickup({ credential });
    if (latestPin.current !== pin || !navigation.isFocused()) {
      return;
    }
    if (result.isSuccess) {
      Keyboard.dismiss();
      navigation.replace('PickupVerify', { credential, verification: result.output });
    } else if (isPickupRefusal(result.error) && !isWrongPin(result.error)) {
      Keyboard.dismiss();
      navigation.replace('PickupRefused', { refusal: result.error });
    } else if (!isRetryable(result.error)) {
      haptics.playFeedback('error');
      codeInput.current?.clear();
    }
  }

  const openOverride = (): void => navigation.navigate('Override', { attendanceId });

  return (
    <Screen title={t('pickup.pin.title')} background="surface">
      <QueryView query={subjectQuery}>
        {({ participant }) => (
          <>
            <Stack align="center">
              <PersonAvatar
                name={getFullName(participant)}
                photoId={participant.photoId}
                size={photoSize}
              />
              <Stack gap={0}>
                <Text role="heading" variant="title" align="center">
                  {getFullName(participant)}
                </Text>
                {isOnline && (
                  <Text
                    variant="secondary"
                    color="muted"
                    align="center"
                    maxFontSizeMultiplier={1.5}
                  >
                    {t('pickup.pin.prompt')}
                  </Text>
                )}
              </Stack>
            </Stack>
            {isOnline ? (
              <>
                <CodeInput
                  ref={codeInput}
                  label={t('pickup.pin.label')}
                  allowsAutofill={false}
                  onFilled={submitPin}
                />
                {isRunning && (
                  <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
                )}
                {wrongPinText ? (
                  <Banner
                    tone="danger"
                    icon={ShieldX}
                    title={t('pickup.reasons.not_authorised')}
                    message={wrongPinText}
                  />
                ) : (
                  <ErrorBanner error={error} onRetry={() => submitPin(latestPin.current)} />
                )}
                <Button
                  variant="plain"
                  isCompact
                  label={t('pickup.pin.noPass')}
                  onPress={openOverride}
                />
              </>
            ) : (
              <>
                <ConnectBanner message={t('pickup.pin.offline')} />
                <Button icon={Signature} label={overrideLabel} onPress={openOverride} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
