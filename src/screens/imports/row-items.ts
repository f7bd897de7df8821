import type { ImportRow, PlannedRow, RowOutcome } from '@kinlatch/domain/entities/roster-import';
import { sortByKey } from '@kinlatch/domain/lists';
import type { RowDecision } from '@kinlatch/domain/rules/roster-import';

/** A row of the file with its predicted or actual outcome. */
export interface RowItem extends ImportRow {
  id: string;
  outcome: RowOutcome;
  /** Absent on a row that the server could not read or may not import. */
  planned?: PlannedRow;
}

const DECISION_OPTIONS = {
  partial_match: [
    { decision: 'confirm', name: 'sameChild' },
    { decision: 'create', name: 'otherChild' },
    { decision: 'decline', name: 'skipRow' },
  ],
  new_adults: [
    { decision: 'confirm', name: 'addAdults' },
    { decision: 'decline', name: 'omitAdults' },
  ],
} as const satisfies Record<string, { decision: RowDecision; name: string }[]>;

type DecisionOption = (typeof DECISION_OPTIONS)[keyof typeof DECISION_OPTIONS][number];

/** Empty for a row that needs no decision. */
export function listDecisionOptions(row: PlannedRow | undefined): readonly DecisionOption[] {
  return row?.status === 'partial_match' || row?.status === 'new_adults'
    ? DECISION_OPTIONS[row.status]
    : [];
}

export function buildPlannedItem(planned: PlannedRow, outcome: RowOutcome): RowItem {
  const { rowNumber, name, notices } = planned;
  return { id: String(rowNumber), rowNumber, name, notices, outcome, planned };
}

function isUnrelatedAdult({ notices }: ImportRow): boolean {
  return notices[0]?.code === 'adult_without_child';
}

/** A church's export holds many adults without children. They come last, so that real problems stay visible. */
export function buildSkippedItems(rows: readonly ImportRow[]): RowItem[] {
  return sortByKey(rows, row => Number(isUnrelatedAdult(row))).map(row => ({
    ...row,
    id: String(row.rowNumber),
    outcome: 'skipped',
  }));
}
