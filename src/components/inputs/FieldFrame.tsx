import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  errorText?: string;
  isOptional?: boolean;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorText,
  isOptional,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap={6}>
      <Text variant="secondary" weight="semibold">
        {label}
        {isOptional && (
          <Text variant="secondary" color="muted">{` · ${t('common.optional')}`}</Text>
        )}
      </Text>
      {children}
      {errorText !== undefined && (
        <Text role="alert" variant="secondary" color="danger">
          {errorText}
        </Text>
      )}
      {errorText === undefined && hint !== undefined && (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
