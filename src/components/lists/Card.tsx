import type { ComponentProps, ReactElement } from 'react';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { Stack } from '../layout/Stack';

/** A padded surface that stacks its children. */
export function Card({ style, ...props }: ComponentProps<typeof Stack>): ReactElement {
  return <Stack style={[useStyles().card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
