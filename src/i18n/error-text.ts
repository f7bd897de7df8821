import { MINUTE_MS } from '@kinlatch/domain/time';
import type { ErrorCode, RequestError } from '../services/firebase/request-error';
import { en } from './locales/en';
import type { TextKey, Translate } from './use-translation';

type Area = keyof typeof en;
type TranslatedCode = { [Name in Area]: keyof (typeof en)[Name]['reasons'] }[Area];

/** Taking a TranslatedCode makes the compiler reject an ErrorCode that no area's `reasons` puts into words. */
function getReasonKey(code: TranslatedCode): TextKey {
  const area = (Object.keys(en) as Area[]).find(name => code in en[name].reasons);
  // A newer server can send a code that this version of the app lacks.
  return area ? (`${area}.reasons.${code}` as TextKey) : 'common.unknownError';
}

export function getReasonText(
  t: Translate,
  code: ErrorCode,
  parameters: Record<string, unknown> = {},
): string {
  return t(getReasonKey(code), parameters);
}

/** `message` is a text key for the domain's own rules, and zod's English default otherwise. */
export function getValidationText(t: Translate, message: unknown): string {
  const isTextKey = typeof message === 'string' && /^\w+\.validation\.\w+$/.test(message);
  return t(isTextKey ? (message as TextKey) : 'common.validation.invalid');
}

/** Puts any failed request into words. */
export function getErrorText(t: Translate, error: RequestError): string {
  if (error.reasonCode === 'rate_limited' && typeof error.retryAfterMs === 'number') {
    const minuteCount = Math.ceil(error.retryAfterMs / MINUTE_MS);
    return minuteCount > 90
      ? t('common.retryInHours', { count: Math.ceil(minuteCount / 60) })
      : t('common.retryInMinutes', { count: minuteCount });
  }
  return getReasonText(t, error.reasonCode, error);
}
