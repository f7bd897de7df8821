import type { ReasonCode } from '@kinlatch/domain/reason-codes';

/** `connection_failed` covers every failure that is not one of our refusals. Such a request may have been applied. */
export type ErrorCode = ReasonCode | 'connection_failed';

export interface RequestError {
  reasonCode: ErrorCode;
  [parameter: string]: unknown;
}

export type RequestResult<Output> =
  { isSuccess: true; output: Output } | { isSuccess: false; error: RequestError };

export const CONNECTION_ERROR: RequestError = { reasonCode: 'connection_failed' };

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isRequestError(value: unknown): value is RequestError {
  return isObject(value) && typeof value.reasonCode === 'string';
}

export function toRequestError(error: unknown): RequestError {
  if (isRequestError(error)) {
    return error;
  }
  if (!isObject(error)) {
    return CONNECTION_ERROR;
  }
  // The SDK sends no ID token when it cannot refresh one, so `unauthenticated` is a connection failure too.
  if (isRequestError(error.details) && error.details.reasonCode !== 'unauthenticated') {
    return error.details;
  }
  return error.code === 'permission-denied' ? { reasonCode: 'forbidden' } : CONNECTION_ERROR;
}

export function isRetryable(error: RequestError): boolean {
  return error.reasonCode === 'connection_failed' || error.reasonCode === 'email_not_sent';
}

export async function captureResult<Output>(
  request: Promise<Output>,
): Promise<RequestResult<Output>> {
  try {
    return { isSuccess: true, output: await request };
  } catch (error) {
    return { isSuccess: false, error: toRequestError(error) };
  }
}
