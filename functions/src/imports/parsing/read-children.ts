import { getFullName } from '@kinlatch/domain/entities/participant';
import type { ChildRow, ColumnFields, ImportRow } from '@kinlatch/domain/entities/roster-import';
import { groupByKey, sortByKey } from '@kinlatch/domain/lists';
import { MAX_CONTACTS_PER_KIND } from '@kinlatch/domain/schemas/fields';
import { normaliseText } from '@kinlatch/domain/text';
import { getAgeInYears } from '@kinlatch/domain/time';
import { parseBirthDate } from './birth-dates';
import { type AdultCells, getAdultCells } from './read-adults';
import { describeRow, readChild, type ReadOptions } from './read-child';
import { isAffirmative, isNegative, readName, type SourceRow } from './source-row';

const ADULT_AGE = 18;
const CHILD_ROLES = /^(child|son|daughter|dependent|student|youth|hij[oa]|nin[oa])$/;
const ADULT_ROLES =
  /^(adult[oa]?|head( of household)?|spouse|husband|wife|parent|mother|father|guardian|madre|padre|tutora?)$/;

type PersonKind = 'child' | 'adult' | 'unknown';

/** A minor, or a person with another role such as "Other relative", is never proposed as a guardian. */
function getPersonKind(row: SourceRow, { dateOrder, today }: ReadOptions): PersonKind {
  const roleText = row.getText('householdRole');
  const role = normaliseText(roleText);
  if (isAffirmative(roleText) || CHILD_ROLES.test(role)) {
    return 'child';
  }
  const birthDate = parseBirthDate(row.getText('birthDate'), dateOrder, today);
  const isMinor = birthDate !== null && getAgeInYears(birthDate, today) < ADULT_AGE;
  if (isNegative(roleText) || ADULT_ROLES.test(role)) {
    return isMinor ? 'unknown' : 'adult';
  }
  if (birthDate === null || (role !== '' && role !== 'unassigned')) {
    return 'unknown';
  }
  return isMinor ? 'child' : 'adult';
}

/**
 * Null for a value that unrelated people can share: a name, an error, ChurchCRM's 0 for
 * no family, or a number that scientific notation has rounded.
 */
function getHouseholdId(row: SourceRow): string | null {
  const text = row.getText('householdId');
  return /[1-9]/.test(text) && !/^[\d.,]+e\+\d+$/i.test(text) && !row.hasExtraCells ? text : null;
}

function getOwnCells(row: SourceRow): AdultCells {
  return {
    name: getFullName(readName(row)).trim(),
    phones: row.listCells('phone'),
    emails: row.listCells('email'),
    relation: '',
  };
}

/** Only a shared household id links an adult to a child. A surname never does. */
function readHousehold(rows: SourceRow[], options: ReadOptions): (ChildRow | ImportRow)[] {
  const rowsByKind = groupByKey(rows, row => getPersonKind(row, options));
  const children = rowsByKind.get('child') ?? [];
  const adults = sortByKey(rowsByKind.get('adult') ?? [], row =>
    isAffirmative(row.getText('isPrimaryContact')) ? 0 : 1,
  );
  // One more than the limit is enough for readChild to refuse the row.
  const guardianCells = adults.slice(0, MAX_CONTACTS_PER_KIND + 1).map(getOwnCells);
  return [
    ...children.map(row => readChild(row, guardianCells, options)),
    ...(children.length > 0 ? [] : adults).map(row =>
      describeRow(row, [{ code: 'adult_without_child' }]),
    ),
    ...(rowsByKind.get('unknown') ?? []).map(row => describeRow(row, [{ code: 'unknown_role' }])),
  ];
}

function listGuardianCells(row: SourceRow, fields: ColumnFields): AdultCells[] {
  const guardian = getAdultCells(row, 'guardian');
  // Where the guardian has no such column, a plain "Phone" or "Email" is theirs.
  const phones = fields.includes('guardianPhone') ? guardian.phones : row.listCells('phone');
  const emails = fields.includes('guardianEmail') ? guardian.emails : row.listCells('email');
  return [{ ...guardian, phones, emails }, getAdultCells(row, 'secondGuardian')];
}

/** Reads one row a person when the file has household ids and no guardian column, else one row a child. */
export function readChildren(
  rows: SourceRow[],
  fields: ColumnFields,
  options: ReadOptions,
): (ChildRow | ImportRow)[] {
  if (!fields.includes('householdId') || fields.includes('guardianName')) {
    return rows.map(row => readChild(row, listGuardianCells(row, fields), options));
  }
  const households = groupByKey(rows, row => getHouseholdId(row) ?? row.rowNumber);
  return sortByKey(
    [...households.values()].flatMap(members => readHousehold(members, options)),
    ({ rowNumber }) => rowNumber,
  );
}
