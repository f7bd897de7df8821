import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/layout/Stack';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import type { Tone } from '../../themes/colors';
import { SPACING } from '../../themes/tokens';

interface TopicRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body: string;
}

/** A paragraph in a ListGroup, with its icon beside the title. */
export function TopicRow({ icon, tone, title, body }: TopicRowProps): ReactElement {
  return (
    <Row align="flex-start" style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Stack gap={2} isFlexible>
        <Text weight="semibold" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
          {body}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card, paddingVertical: 14 },
});
