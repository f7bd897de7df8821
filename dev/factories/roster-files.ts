import type { ActionInput } from '@kinlatch/domain/actions';
import type { RowResult } from '@kinlatch/domain/entities/roster-import';
import {
  buildImportChunks,
  type ImportOptions,
  type RowDecisions,
} from '@kinlatch/domain/rules/roster-import';
import { addDays } from '@kinlatch/domain/time';
import type { ActionCaller } from '../backend/action-caller';

const ROSTER_HEADER =
  'First name,Last name,Birth date,Group,Allergies,Guardian name,Guardian email,Guardian phone,Emergency contact,Emergency phone,Medical notes';

export function encodeFile(content: string | Buffer): string {
  return Buffer.from(content).toString('base64');
}

/** Each of `lines` follows the columns of ROSTER_HEADER. */
export function buildRosterCsv(lines: readonly string[]): string {
  return [ROSTER_HEADER, ...lines].join('\n');
}

/** `rowCount` different children, in families of two. */
export function generateRosterCsv(rowCount: number): string {
  return buildRosterCsv(
    Array.from({ length: rowCount }, (_, index) => {
      const family = Math.floor(index / 2);
      return [
        `Child${index},Family${family},${addDays('2016-01-01', index % 3000)},Room ${index % 8}`,
        index % 7 === 0 ? 'peanuts' : '',
        `Parent Family${family},parent${family}@example.org,+1312${5_550_000 + family}`,
        `Neighbour ${family},+1773${5_550_000 + family}`,
        index % 20 === 0 ? 'Carries an inhaler' : '',
      ].join();
    }),
  );
}

interface ImportRequest
  extends Partial<ImportOptions>, Omit<ActionInput<'previewImport'>, 'fileBase64'> {
  decisions?: RowDecisions;
}

/** Previews and imports a file with the requests that the app makes. */
export async function importRosterFile(
  call: ActionCaller,
  content: string | Buffer,
  {
    decisions = {},
    usesGuardianAsEmergencyContact = false,
    sendsInvitations = false,
    ...previewInput
  }: ImportRequest = {},
): Promise<RowResult[]> {
  const options = { usesGuardianAsEmergencyContact, sendsInvitations };
  const { plan } = await call('previewImport', {
    ...previewInput,
    fileBase64: encodeFile(content),
  });
  if (plan === null) {
    throw new Error('previewImport returned no plan: fields or dateOrder is missing');
  }
  const results: RowResult[] = [];
  for (const rows of buildImportChunks(plan.rows, decisions, options)) {
    results.push(...(await call('importParticipants', { rows, ...options })).results);
  }
  return results;
}
