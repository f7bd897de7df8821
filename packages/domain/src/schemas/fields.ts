import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { isTimeZone } from '../time';

// Each error message is an i18n key, which a form shows under the field.

export const MAX_NAME_LENGTH = 60;
export const MAX_PHOTO_BYTES = 200 * 1024;
export const MAX_CONTACTS_PER_KIND = 20;

/** Accepts null or absence, since callables send `undefined` as null, and outputs null for both. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** A field's length limit can cut an emoji in half, and Firestore rejects the half that remains. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(
    /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g,
    (_, pair?: string) => pair ?? '\uFFFD',
  );
}

export function createTextSchema(
  maxLength: number,
  tooLongKey = 'common.validation.tooLong',
): z.ZodString {
  return z
    .string('common.validation.required')
    .trim()
    .overwrite(replaceLoneSurrogates)
    .normalize('NFC')
    .max(maxLength, tooLongKey);
}

/** Excludes `_`, which separates the parts of composite ids, and `/`, which separates path segments. */
export const idSchema = z
  .string('common.validation.required')
  .regex(/^[A-Za-z0-9-]{1,64}$/, 'common.validation.required');

export const attendanceIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}_[A-Za-z0-9-]{1,64}$/);

export const compositeIdSchema = z.string().regex(/^[A-Za-z0-9-][\w-]{0,255}$/);

export const nameSchema = createTextSchema(MAX_NAME_LENGTH, 'common.validation.nameTooLong')
  .min(1, 'common.validation.required')
  .regex(/^[^\r\n\t]*$/, 'common.validation.singleLine');

export const emailSchema = z
  .string('common.validation.email')
  .trim()
  .toLowerCase()
  .max(254, 'common.validation.email')
  .pipe(z.email('common.validation.email'));

export const phoneSchema = z
  .string('common.validation.phone')
  .regex(/^\+[1-9]\d{6,14}$/, 'common.validation.phone');

/** The upper bound keeps date arithmetic within four-digit years. */
export const dateSchema = z.iso
  .date('common.validation.date')
  .refine(date => date < '2200', 'common.validation.date');

export const instantSchema = z.int('common.validation.date').min(0).max(Date.UTC(2100, 0));

export const sixDigitsSchema = z.string().regex(/^\d{6}$/);

export const timezoneSchema = z
  .string('common.validation.required')
  .max(64)
  .refine(isTimeZone, 'common.validation.required');

export const countryCodeSchema = z
  .string('common.validation.required')
  .refine((code): boolean => isSupportedCountry(code), 'common.validation.required');

export const allergiesSchema = z.array(nameSchema).max(30, 'common.validation.tooMany');

/** Null keeps the current photo. */
export const photoChangeSchema = makeOptional(
  z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('replace'),
      jpegBase64: z
        .string()
        .max(Math.ceil(MAX_PHOTO_BYTES / 3) * 4, 'common.validation.photoTooLarge'),
    }),
    z.object({ kind: z.literal('remove') }),
  ]),
);
export type PhotoChange = z.output<typeof photoChangeSchema>;
