import { addDays } from '@kinlatch/domain/time';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SIZES } from '../../themes/tokens';
import { toggleItem } from '../../utils/toggle-item';

/** One week from a Sunday, so that each date's index is its weekday. */
const WEEK_DATES = Array.from({ length: 7 }, (_, index) => addDays('2026-01-04', index));

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <Row gap={4} isWrapping>
      {WEEK_DATES.map((date, weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-checked={isSelected}
            label={formatDate(date, 'longWeekday')}
            hitSlop={2}
            onPress={() => onChange(toggleItem(weekdays, weekday))}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text
              variant="caption"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {formatDate(date, 'weekday')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flexGrow: 1,
    // Seven fit on one line from a screen width of 360.
    flexBasis: 42,
    maxWidth: SIZES.touchTarget,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.primary },
}));
