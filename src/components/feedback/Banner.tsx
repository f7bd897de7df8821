import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONE_COLORS } from '../../themes/colors';
import { useTheme } from '../../themes/theme';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { type LinkAction, TextLink } from '../buttons/TextLink';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { Icon } from '../media/Icon';
import { Text } from '../text/Text';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message?: string;
  /** Makes the whole banner a button, with a chevron. */
  onPress?: () => void;
  /** Links under the text. */
  actions?: LinkAction[];
}

export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  actions = [],
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon icon={icon} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text maxFontSizeMultiplier={1.6} weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text maxFontSizeMultiplier={1.6} variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
        {actions.length > 0 && (
          <Row gap={24} isWrapping style={styles.actions}>
            {actions.map(action => (
              <TextLink key={action.label} color={foreground} {...action} />
            ))}
          </Row>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable label={[title, message].filter(Boolean).join(', ')} onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRight} color={foreground} size={20} />
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.banner,
  },
  text: { flex: 1 },
  actions: { marginTop: 6, rowGap: 12 },
});
