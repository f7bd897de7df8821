import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import type { Secrets } from './dependencies';

/** `purpose` separates the uses of one key, so that a value from one use is worthless in another. */
export function computeHmac(secrets: Secrets, purpose: string, message: string): Buffer {
  return createHmac('sha256', secrets.codeKey).update(`${purpose}:${message}`).digest();
}

export function computeHash(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function isSameHash(first: string, second: string): boolean {
  return first.length === second.length && timingSafeEqual(Buffer.from(first), Buffer.from(second));
}
