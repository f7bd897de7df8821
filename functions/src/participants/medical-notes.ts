import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { type EncryptedMedicalNotes, getFullName } from '@kinlatch/domain/entities/participant';
import type { OrgContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import type { Secrets } from '../dependencies';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

function getKey({ medicalNotesKeys }: Secrets, keyVersion: number): Buffer {
  const key = medicalNotesKeys[keyVersion];
  if (key === undefined) {
    throw new Error(`medicalNotesKeys has no key with version ${keyVersion}`);
  }
  return Buffer.from(key, 'base64');
}

/** Authenticated with the ciphertext, so that a copy under another participant or organisation fails to decrypt. */
function getAssociatedData(orgId: string, participantId: string): Buffer {
  return Buffer.from(`${orgId}/${participantId}`);
}

function encryptNotes(
  { dependencies: { secrets }, orgId }: OrgContext,
  participantId: string,
  text: string,
): EncryptedMedicalNotes {
  const keyVersion = Math.max(...Object.keys(secrets.medicalNotesKeys).map(Number));
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, getKey(secrets, keyVersion), iv, CIPHER_OPTIONS);
  cipher.setAAD(getAssociatedData(orgId, participantId));
  const ciphertext = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return {
    id: participantId,
    orgId,
    keyVersion,
    iv: iv.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
    ciphertext: ciphertext.toString('base64'),
  };
}

/** Returns an empty string for a participant without notes. The caller checks access and audits any disclosure. */
export async function readMedicalNotes(
  { dependencies: { secrets }, store, orgId }: OrgContext,
  participantId: string,
): Promise<string> {
  const notes = await store.get('medicalNotes', participantId);
  if (!notes) {
    return '';
  }
  const key = getKey(secrets, notes.keyVersion);
  const iv = Buffer.from(notes.iv, 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, iv, CIPHER_OPTIONS);
  decipher.setAAD(getAssociatedData(orgId, participantId));
  decipher.setAuthTag(Buffer.from(notes.authTag, 'base64'));
  return Buffer.concat([decipher.update(notes.ciphertext, 'base64'), decipher.final()]).toString();
}

/**
 * The one way to write medical notes. An empty `text` erases them. A change is audited and updates
 * the participant's `hasMedicalNotes` and `medicalRevision`, so the caller sets the participant first.
 */
export async function writeMedicalNotes(
  context: OrgContext,
  participantId: string,
  text: string,
): Promise<void> {
  const { store } = context;
  if (text === (await readMedicalNotes(context, participantId))) {
    return;
  }
  const participant = await store.getOrRefuse('participants', participantId);
  const hasMedicalNotes = text !== '';
  if (hasMedicalNotes) {
    store.set('medicalNotes', encryptNotes(context, participantId, text));
  } else {
    store.delete('medicalNotes', participantId);
  }
  store.set('participants', {
    ...participant,
    hasMedicalNotes,
    medicalRevision: participant.medicalRevision + 1,
  });
  recordAudit(context, {
    entityType: 'medicalNotes',
    entityId: participantId,
    entityName: getFullName(participant),
    participantIds: [participantId],
    before: { hasMedicalNotes: participant.hasMedicalNotes },
    after: { hasMedicalNotes },
  });
}
