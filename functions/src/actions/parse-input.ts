import type { z } from 'zod';
import { RefusalError } from './refusal-error';

/** The refusal names the field and the rule but never the value, which may be a PIN or a medical note. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') ?? '';
  throw new RefusalError(
    'invalid_input',
    `input field "${field}" failed validation: ${issue?.code}`,
    {
      field,
      messageKey: issue?.message,
    },
  );
}
