import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { RowResult } from '@kinlatch/domain/entities/roster-import';
import { isPresent, removeDuplicates, splitIntoChunks } from '@kinlatch/domain/lists';
import type { ActionContext } from '../actions/context';
import type { DocumentStore } from '../store/document-store';
import { MAX_IN_FILTER_VALUES } from '../store/query-by-event-ids';
import { importRow } from './import-row';
import type { MembersByEmail } from './restriction-matcher';

type Input = ParsedInput<'importParticipants'>;

async function loadMembers(
  { store, orgId }: ActionContext,
  rows: Input['rows'],
): Promise<MembersByEmail> {
  const emails = rows.flatMap(({ child }) => child.guardians.map(({ email }) => email));
  const pages = await Promise.all(
    splitIntoChunks(removeDuplicates(emails.filter(isPresent)), MAX_IN_FILTER_VALUES).map(chunk =>
      store.queryWithoutLock('memberships', {
        where: [
          ['orgId', '==', orgId],
          ['email', 'in', chunk],
        ],
      }),
    ),
  );
  return new Map(pages.flat().map(member => [member.email, member]));
}

export async function importParticipants(
  context: ActionContext,
  { rows, ...options }: Input,
): Promise<ActionOutput<'importParticipants'>> {
  const [groups, members] = await Promise.all([
    context.store.query('groups'),
    loadMembers(context, rows),
  ]);
  const state = { ...options, groups, members };
  const results: RowResult[] = [];
  for (const row of rows) {
    results.push(await importRow(context, state, row));
  }
  return { results };
}

importParticipants.prefetch = (store: DocumentStore, { rows }: Input): Promise<unknown> =>
  Promise.all(
    rows.flatMap(({ participantId }) =>
      (['participants', 'participantContacts', 'medicalNotes', 'presences'] as const).map(name =>
        store.get(name, participantId),
      ),
    ),
  );
