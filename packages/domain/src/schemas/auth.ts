import { z } from 'zod';
import { LANGUAGES } from '../entities/user';
import { MINUTE_MS, SECOND_MS } from '../time';
import { emailSchema, makeOptional, sixDigitsSchema } from './fields';

export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_RESEND_INTERVAL_MS = 30 * SECOND_MS;

const languageSchema = makeOptional(z.enum(LANGUAGES));

export const requestCodeSchema = z.object({ email: emailSchema, language: languageSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: sixDigitsSchema,
  language: languageSchema,
});
