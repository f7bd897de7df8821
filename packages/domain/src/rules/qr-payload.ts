/** A pickup pass releases participants. A family code only identifies a guardian at the station. */
export type QrPayload =
  { kind: 'pickup'; qrToken: string } | { kind: 'family'; orgId: string; guardianUserId: string };

const FAMILY_PATTERN = /^kinlatch:family:([A-Za-z0-9-]{1,64}):([A-Za-z0-9-]{1,64})$/;

/** 32 bytes in base64url. */
const TOKEN_PATTERN = /^[\w-]{43}$/;

export function encodeQrPayload(payload: QrPayload): string {
  return payload.kind === 'pickup'
    ? payload.qrToken
    : `kinlatch:family:${payload.orgId}:${payload.guardianUserId}`;
}

export function parseQrPayload(text: string): QrPayload | null {
  const [, orgId, guardianUserId] = FAMILY_PATTERN.exec(text) ?? [];
  if (orgId && guardianUserId) {
    return { kind: 'family', orgId, guardianUserId };
  }
  return TOKEN_PATTERN.test(text) ? { kind: 'pickup', qrToken: text } : null;
}
