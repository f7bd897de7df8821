import type { ReportSession } from '@kinlatch/domain/entities/reports';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/layout/Stack';
import { SIZES } from '../../themes/tokens';
import { ChartOverview } from './ChartOverview';
import { DateAxis } from './DateAxis';
import { SessionBar } from './SessionBar';

/** The chart's width on a 320-point screen. It applies until the first layout. */
const MIN_CHART_WIDTH = 246;
/** Fits a three-digit count. */
const MIN_SLOT_WIDTH = 26;
/** Fits a date. */
const DATED_SLOT_WIDTH = SIZES.touchTarget;

interface SessionChartProps {
  sessions: readonly ReportSession[];
  maxBarHeight: number;
}

/** One bar a session. Bars that do not fit scroll sideways, above an overview of the whole range. */
export function SessionChart({ sessions, maxBarHeight }: SessionChartProps): ReactElement {
  const [width, setWidth] = useState(MIN_CHART_WIDTH);
  const [hiddenLatestCount, setHiddenLatestCount] = useState(0);
  const list = useRef<FlatList<ReportSession>>(null);
  const counts = sessions.map(({ checkInCount }) => checkInCount);
  const heightPerCheckIn = maxBarHeight / Math.max(...counts, 1);
  const isScrolling = sessions.length * MIN_SLOT_WIDTH > width;
  // Only whole bars show, because a clipped count reads as another number.
  const visibleCount = isScrolling ? Math.floor(width / DATED_SLOT_WIDTH) : sessions.length;
  const slotWidth = width / visibleCount;
  const showsDates = slotWidth >= DATED_SLOT_WIDTH;

  function renderBar(session: ReportSession): ReactElement {
    return (
      <SessionBar
        key={session.eventId}
        session={session}
        slotWidth={slotWidth}
        heightPerCheckIn={heightPerCheckIn}
        isLatest={session === sessions[sessions.length - 1]}
        showsDate={showsDates}
      />
    );
  }

  function scrollPastLatest(sessionCount: number): void {
    const offset = Math.max(Math.round(sessionCount), 0) * slotWidth;
    list.current?.scrollToOffset({ offset, animated: false });
  }

  // A rotation changes `slotWidth`, which would leave the bars at each edge clipped.
  const realignBars = useEffectEvent(() => scrollPastLatest(hiddenLatestCount));
  useEffect(() => realignBars(), [slotWidth]);

  return (
    <Stack
      gap={8}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {isScrolling ? (
        <>
          {/* Inverted, so that it opens on the latest session. */}
          <FlatList
            ref={list}
            horizontal
            inverted
            data={[...sessions].reverse()}
            keyExtractor={({ eventId }) => eventId}
            renderItem={({ item }) => renderBar(item)}
            getItemLayout={(_, index) => ({ index, length: slotWidth, offset: index * slotWidth })}
            onScroll={({ nativeEvent }) =>
              setHiddenLatestCount(Math.round(nativeEvent.contentOffset.x / slotWidth))
            }
            snapToInterval={slotWidth}
            windowSize={5}
            showsHorizontalScrollIndicator={false}
            style={{ height: maxBarHeight + SIZES.compactButton }}
          />
          <ChartOverview
            counts={counts}
            width={width}
            firstVisibleIndex={Math.max(sessions.length - hiddenLatestCount - visibleCount, 0)}
            visibleCount={visibleCount}
            onSelectIndex={index => scrollPastLatest(sessions.length - index - visibleCount / 2)}
          />
        </>
      ) : (
        <Row gap={0} align="stretch">
          {sessions.map(renderBar)}
        </Row>
      )}
      {(isScrolling || !showsDates) && <DateAxis sessions={sessions} width={width} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ chart: { overflow: 'hidden' } });
