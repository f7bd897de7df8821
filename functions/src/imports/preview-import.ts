import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ImportPreview, PlannedRow } from '@kinlatch/domain/entities/roster-import';
import { getNameKey } from '@kinlatch/domain/text';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { parseRoster } from './parsing/parse-roster';
import { planRow } from './plan-row';
import { loadRosterIndex } from './roster-index';

/** More than this means that the wrong column is matched to the group. */
const MAX_NEW_GROUPS = 200;

function listNewGroupNames(rows: readonly PlannedRow[], groupKeys: ReadonlySet<string>): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of rows.flatMap(({ child }) => child.groupNames)) {
    const key = getNameKey(name);
    if (!groupKeys.has(key) && !namesByKey.has(key)) {
      namesByKey.set(key, name);
    }
  }
  if (namesByKey.size > MAX_NEW_GROUPS) {
    throw new RefusalError(
      'too_many_new_groups',
      `a file may create ${MAX_NEW_GROUPS} groups, received ${namesByKey.size}`,
    );
  }
  return [...namesByKey.values()];
}

export async function previewImport(
  context: ActionContext,
  input: ParsedInput<'previewImport'>,
): Promise<ImportPreview> {
  const { store, today, organisation } = context;
  const groups = await store.query('groups');
  const groupKeys = new Set(groups.map(({ name }) => getNameKey(name)));
  const { rows: parsedRows, ...layout } = parseRoster(input, {
    today,
    countryCode: organisation.countryCode,
    groupKeys,
  });
  if (parsedRows === null) {
    return { ...layout, plan: null };
  }

  const index = await loadRosterIndex(context, groups);
  const allRows = parsedRows.map(row => ('child' in row ? planRow(index, row) : row));
  const rows = allRows.filter((row): row is PlannedRow => 'status' in row);
  return {
    ...layout,
    plan: {
      rows,
      skippedRows: allRows.filter(row => !('status' in row)),
      newGroupNames: listNewGroupNames(rows, groupKeys),
    },
  };
}
