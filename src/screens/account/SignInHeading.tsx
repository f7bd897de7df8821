import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../../components/illustrations/Logo';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';

export function SignInHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack style={styles.heading}>
      <Logo />
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="muted">{children}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 16 } });
