import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../buttons/Button';
import type { IllustrationName } from '../illustrations/drawings';
import { Illustration } from '../illustrations/Illustration';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" justify="center" style={styles.container}>
      <Illustration name={illustration} />
      <Stack gap={4} style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="secondary" color="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: 16, paddingBottom: 24 },
  text: { width: '100%', maxWidth: 320, marginBottom: 4 },
});
