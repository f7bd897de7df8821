import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { SPACING } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Badge, type BadgeProps } from '../feedback/Badge';
import { SelectionMark } from '../inputs/SelectionMark';
import { Icon } from '../media/Icon';
import { Text } from '../text/Text';

/** Beyond this, single words no longer fit beside an avatar on a 320-point screen. */
const MAX_ROW_TEXT_SCALE = 1.5;
/** A longer title takes most of the row, so a wide `trailing` control moves under it. */
const MAX_SHORT_TITLE_LENGTH = 32;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** An avatar or an IconTile. */
  leading?: ReactNode;
  /** Sits beside the text, and moves under it when the row is narrow. */
  badge?: BadgeProps;
  /** The current value of a setting. It moves like `badge`. */
  value?: string;
  /** A control of its own at the end, such as a button. It replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox or a radio button. */
  selection?: { role: 'checkbox' | 'radio'; isSelected: boolean };
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  badge,
  value,
  trailing,
  onPress,
  selection,
  hasChevron = onPress !== undefined && !trailing && !selection,
  isDisabled,
}: ListRowProps): ReactElement {
  const mainStyle = [
    styles.main,
    !leading && styles.withoutLeading,
    title.length > MAX_SHORT_TITLE_LENGTH && styles.withLongTitle,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text
            maxFontSizeMultiplier={MAX_ROW_TEXT_SCALE}
            weight="semibold"
            color={isDisabled ? 'muted' : titleColor}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text maxFontSizeMultiplier={MAX_ROW_TEXT_SCALE} variant="secondary" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value !== undefined && (
          <Text
            maxFontSizeMultiplier={MAX_ROW_TEXT_SCALE}
            variant="secondary"
            color="muted"
            style={styles.text}
          >
            {value}
          </Text>
        )}
        {badge && <Badge {...badge} />}
      </View>
      {selection && <SelectionMark isSelected={selection.isSelected} isDisabled={isDisabled} />}
      {hasChevron && <Icon icon={ChevronRight} color="muted" size={20} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={selection?.role}
          aria-checked={selection?.isSelected}
          label={[title, subtitle, value, badge?.label].filter(Boolean).join(', ')}
          onPress={onPress}
          disabled={isDisabled}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: SPACING.card,
  },
  main: {
    flex: 1,
    minWidth: 140,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 11,
  },
  withoutLeading: { minWidth: 120 },
  withLongTitle: { minWidth: '75%' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  text: { maxWidth: '100%' },
  trailing: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
  },
});
