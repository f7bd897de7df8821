import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '../../components/feedback/Badge';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';

/** A longer title uses smaller type, to stay beside `leading` on a 320-point screen. */
const MAX_DISPLAY_TITLE_LENGTH = 11;

interface DetailHeadingProps {
  /** An avatar or a tile. The text moves under it when both do not fit on one line. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** False and undefined entries are left out. */
  badges?: (BadgeProps | false | undefined)[];
}

/** The top of a screen about one person, team, event or duty. */
export function DetailHeading({
  leading,
  title,
  subtitle,
  badges = [],
}: DetailHeadingProps): ReactElement {
  return (
    <Row gap={14} isWrapping>
      {leading}
      <Stack gap={2} style={styles.text}>
        <Text
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        >
          {title}
        </Text>
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
        {badges.some(Boolean) && (
          <Row gap={6} isWrapping style={styles.badges}>
            {badges.map(badge => badge && <Badge key={badge.label} {...badge} />)}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' }, badges: { marginTop: 4 } });
