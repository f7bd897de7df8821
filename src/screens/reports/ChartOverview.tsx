import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../themes/theme';

const HEIGHT = 48;
const PADDING = 4;
const MIN_WINDOW_WIDTH = 8;

interface ChartOverviewProps {
  counts: readonly number[];
  width: number;
  /** The sessions that the bars above currently show. */
  firstVisibleIndex: number;
  visibleCount: number;
  onSelectIndex: (index: number) => void;
}

/** Every session as one outline, with a frame on the visible ones. A tap moves the frame. */
export function ChartOverview({
  counts,
  width,
  firstVisibleIndex,
  visibleCount,
  onSelectIndex,
}: ChartOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const highest = Math.max(...counts);
  const stepWidth = width / counts.length;
  const steps = counts.map((count, index) => {
    const top = HEIGHT - PADDING - (count / Math.max(highest, 1)) * (HEIGHT - 3 * PADDING);
    return `V${top.toFixed(1)}H${((index + 1) * stepWidth).toFixed(1)}`;
  });
  const windowWidth = Math.max(visibleCount * stepWidth, MIN_WINDOW_WIDTH);

  return (
    <Pressable
      role="img"
      aria-label={t('reports.chart.overview', {
        count: counts.length,
        lowest: Math.min(...counts),
        highest,
      })}
      onPressIn={({ nativeEvent }) => onSelectIndex(nativeEvent.locationX / stepWidth)}
    >
      <Svg width={width} height={HEIGHT} pointerEvents="none">
        <Path
          d={`M0 ${HEIGHT - PADDING}${steps.join('')}V${HEIGHT - PADDING}Z`}
          fill={colors.primarySoft}
        />
        <Rect
          x={Math.min(firstVisibleIndex * stepWidth, width - windowWidth) + 1}
          y={1}
          width={windowWidth - 2}
          height={HEIGHT - 2}
          rx={3}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
        />
      </Svg>
    </Pressable>
  );
}
