import type { ImportPlan, RowOutcome } from '@kinlatch/domain/entities/roster-import';
import {
  type ImportOptions,
  predictOutcome,
  type RowDecisions,
} from '@kinlatch/domain/rules/roster-import';
import { useMemo } from 'react';
import {
  buildPlannedItem,
  buildSkippedItems,
  listDecisionOptions,
  type RowItem,
} from './row-items';

export type CategoryName = 'decisions' | RowOutcome;

const CATEGORY_NAMES: CategoryName[] = ['decisions', 'skipped', 'added', 'updated', 'unchanged'];

interface ImportReview {
  items: RowItem[];
  /** Without the empty ones, in order of urgency. */
  categories: { name: CategoryName; items: RowItem[] }[];
  changedCount: number;
  undecidedCount: number;
}

export function useImportReview(
  plan: ImportPlan,
  decisions: RowDecisions,
  options: ImportOptions,
): ImportReview {
  return useMemo(() => {
    const items = [
      ...plan.rows.map(row =>
        buildPlannedItem(row, predictOutcome(row, decisions[row.rowNumber], options)),
      ),
      ...buildSkippedItems(plan.skippedRows),
    ];
    const noticesFirst = [
      ...items.filter(({ notices }) => notices.length > 0),
      ...items.filter(({ notices }) => notices.length === 0),
    ];
    const listItems = (name: CategoryName): RowItem[] =>
      noticesFirst.filter(({ outcome, planned }) =>
        name === 'decisions' ? listDecisionOptions(planned).length > 0 : outcome === name,
      );
    return {
      items,
      categories: CATEGORY_NAMES.map(name => ({ name, items: listItems(name) })).filter(
        category => category.items.length > 0,
      ),
      changedCount: listItems('added').length + listItems('updated').length,
      undecidedCount: listItems('decisions').filter(({ rowNumber }) => !decisions[rowNumber])
        .length,
    };
  }, [plan, decisions, options]);
}
