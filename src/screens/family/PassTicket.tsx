import type { PickupPass } from '@kinlatch/domain/entities/family';
import { formatPin, getPassState } from '@kinlatch/domain/rules/passes';
import { getCalendarDate } from '@kinlatch/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow, useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { SPACING } from '../../themes/tokens';
import { Ticket } from './Ticket';
import { TicketChildRow } from './TicketChildRow';
import { UnusablePass } from './UnusablePass';

export function PassTicket({ pass }: { pass: PickupPass }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().organisation;
  const { formatInstant } = useFormatters();
  const state = getPassState(pass, useNow());
  const expiresToday = getCalendarDate(pass.expiresAt, timezone) === useToday();

  return (
    <Ticket
      holderName={pass.collectorName}
      holderPhotoId={pass.collectorPhotoId}
      eventName={pass.eventName}
      payload={state === 'active' ? { kind: 'pickup', qrToken: pass.qrToken } : null}
      stub={pass.children.map(child => (
        <TicketChildRow key={child.id} child={child} visit={child} />
      ))}
    >
      {state === 'active' ? (
        <Stack gap={0} align="center">
          <Text aria-hidden variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
            {t('family.pass.pin')}
          </Text>
          <Text
            aria-label={t('family.pass.pinLabel', { digits: pass.pin.split('').join(' ') })}
            weight="bold"
            maxFontSizeMultiplier={1.1}
            style={styles.pin}
          >
            {formatPin(pass.pin)}
          </Text>
          <Text variant="secondary" color="muted" align="center" maxFontSizeMultiplier={1.5}>
            {t('family.pass.validUntil', {
              time: formatInstant(pass.expiresAt, expiresToday ? 'time' : 'dateTime'),
            })}
          </Text>
        </Stack>
      ) : (
        <View style={styles.unusable}>
          <UnusablePass pass={pass} state={state} iconSize={120} />
        </View>
      )}
    </Ticket>
  );
}

const styles = StyleSheet.create({
  pin: { fontSize: 42, lineHeight: 52, letterSpacing: 5 },
  unusable: { paddingVertical: SPACING.gutter },
});
