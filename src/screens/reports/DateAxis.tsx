import type { ReportSession } from '@kinlatch/domain/entities/reports';
import { DAY_MS } from '@kinlatch/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { CHART_TEXT_SCALE } from './SessionBar';

const YEAR_SHOWN_FROM_MS = 200 * DAY_MS;

/** The dates of the first, middle and last session, each under its position. */
export function DateAxis({
  sessions,
  width,
}: {
  sessions: readonly ReportSession[];
  width: number;
}): ReactElement {
  const { formatInstant } = useFormatters();
  const middleIndex = Math.floor(sessions.length / 2);
  const [first = 0, middle = 0, last = 0] = [0, middleIndex, sessions.length - 1].map(
    index => sessions[index]?.startsAt,
  );
  const showsYear = last - first >= YEAR_SHOWN_FROM_MS;
  const dateStyle = showsYear ? 'dateWithYear' : 'shortDate';
  const middleOffset = width * ((middleIndex + 0.5) / sessions.length - 0.5);
  const textProps = {
    variant: 'caption',
    color: 'muted',
    maxFontSizeMultiplier: showsYear ? 1 : CHART_TEXT_SCALE,
    style: styles.label,
  } as const;

  return (
    <Row gap={0} aria-hidden>
      <Text {...textProps}>{formatInstant(first, dateStyle)}</Text>
      <Text {...textProps} align="center" style={[styles.label, { left: middleOffset }]}>
        {formatInstant(middle, dateStyle)}
      </Text>
      <Text {...textProps} align="right">
        {formatInstant(last, dateStyle)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
