import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { SPACING } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';
import { LiveCounts, type LiveCountsProps } from '../events/LiveCounts';
import { StationButtons } from '../events/StationButtons';
import { useEventBadge } from '../events/useEventBadge';

export interface TodayEvent {
  event: OrgEvent;
  counts: LiveCountsProps;
  canCheckIn: boolean;
}

/** A full card while check-in is open or anyone is still checked in, and one row otherwise. */
export function TodayEventCard({
  event,
  counts,
  canCheckIn,
  now,
}: TodayEvent & { now: number }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTimeRange } = useFormatters();
  const badge = useEventBadge(event, now);
  const isActive = canCheckIn || counts.checkedInCount > 0;
  const summary = t(now > event.endsAt ? 'home.today.endedSummary' : 'home.today.expectedSummary', {
    ...counts,
  });

  return (
    <Card gap={0} style={styles.card}>
      <ListRow
        title={event.name}
        subtitle={joinDetails(
          formatTimeRange(event.startsAt, event.endsAt),
          isActive ? event.locationName : summary,
        )}
        badge={badge}
        hasChevron={false}
        onPress={() => navigate('EventDetail', { eventId: event.id })}
      />
      {isActive && (
        <Stack style={styles.body}>
          <Touchable
            label={t('home.today.roomList', { ...counts })}
            onPress={() => navigate('RoomList', { eventId: event.id })}
          >
            <View aria-hidden>
              <LiveCounts {...counts} />
            </View>
          </Touchable>
          <StationButtons eventId={event.id} canCheckIn={canCheckIn} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 3 },
  body: { paddingHorizontal: SPACING.card, paddingBottom: 13 },
});
