import { randomBytes } from 'node:crypto';
import { computeHmac } from '../crypto';
import type { Secrets } from '../dependencies';

const TOKEN_BYTES = 32;
const EXCLUDED_DIGITS = /666|911/;

/** The PIN is never stored: it is derived from the token whenever its holder asks. */
export function derivePin(secrets: Secrets, qrToken: string): string {
  const value = computeHmac(secrets, 'pickup-pin', qrToken).readUIntBE(0, 6);
  return String(value % 1_000_000).padStart(6, '0');
}

export function hashPin(secrets: Secrets, codeId: string, pin: string): string {
  return computeHmac(secrets, 'pickup-pin-hash', `${codeId}:${pin}`).toString('hex');
}

export function generateToken(secrets: Secrets): string {
  const qrToken = randomBytes(TOKEN_BYTES).toString('base64url');
  return EXCLUDED_DIGITS.test(derivePin(secrets, qrToken)) ? generateToken(secrets) : qrToken;
}
