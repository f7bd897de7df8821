import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type LinkAction, TextLink } from '../buttons/TextLink';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  /** A count or other short fact at the end. */
  detail?: string;
  action?: LinkAction;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" weight="semibold" color="muted" maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
      )}
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 6 }, title: { flex: 1 } });
