import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import type { ColorName } from '../../themes/colors';

interface IconNoteProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  isCentred?: boolean;
}

export function IconNote({ icon, text, color = 'muted', isCentred }: IconNoteProps): ReactElement {
  return (
    <Row gap={8} justify={isCentred ? 'center' : undefined}>
      <Icon icon={icon} color={color} size={18} />
      <Text variant="secondary" color={color} maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
