import { childDetailsSchema } from '@kinlatch/domain/contracts/imports';
import { getFullName } from '@kinlatch/domain/entities/participant';
import type {
  ChildRow,
  DateOrder,
  ImportNotice,
  ImportRow,
} from '@kinlatch/domain/entities/roster-import';
import { MAX_NAME_LENGTH } from '@kinlatch/domain/schemas/fields';
import { getNameKey } from '@kinlatch/domain/text';
import { getAgeInYears } from '@kinlatch/domain/time';
import { parseBirthDate } from './birth-dates';
import { type AdultCells, getAdultCells, readAdults, truncateCell } from './read-adults';
import { readMedicalDetails } from './read-medical-details';
import { readName, type SourceRow } from './source-row';

const MAX_PARTICIPANT_AGE = 25;

export interface ReadOptions {
  today: string;
  countryCode: string;
  dateOrder: DateOrder;
  /** The name keys of the existing groups. A cell that is one of them is never split at its commas. */
  groupKeys: ReadonlySet<string>;
  defaultRelations: { guardian: string; emergencyContact: string };
}

export function describeRow(row: SourceRow, notices: ImportNotice[]): ImportRow {
  const name = truncateCell(getFullName(readName(row)).trim());
  return { rowNumber: row.rowNumber, name, notices };
}

function listNameProblems(names: readonly string[]): ImportNotice[] {
  if (names.includes('')) {
    return [{ code: 'missing_name' }];
  }
  return names.some(({ length }) => length > MAX_NAME_LENGTH) ? [{ code: 'name_too_long' }] : [];
}

function listDateProblems(text: string, birthDate: string | null, today: string): ImportNotice[] {
  const value = truncateCell(text);
  if (birthDate === null) {
    return [text === '' ? { code: 'missing_birth_date' } : { code: 'invalid_birth_date', value }];
  }
  if (birthDate > today) {
    return [{ code: 'future_birth_date', value }];
  }
  const isAdult = getAgeInYears(birthDate, today) > MAX_PARTICIPANT_AGE;
  return isAdult ? [{ code: 'adult_birth_date', value }] : [];
}

function readGroupNames(row: SourceRow, { groupKeys }: ReadOptions): string[] {
  const names = row
    .listCells('group')
    .flatMap(({ text }) => text.split(groupKeys.has(getNameKey(text)) ? '\n' : /[,;\n]/))
    .map(name => name.trim())
    .filter(name => name !== '');
  return [...new Map(names.map(name => [getNameKey(name), name])).values()];
}

/** Returns a row without `child` when it cannot be imported. */
export function readChild(
  row: SourceRow,
  guardianCells: readonly AdultCells[],
  options: ReadOptions,
): ChildRow | ImportRow {
  const { today, countryCode, dateOrder, defaultRelations } = options;
  if (row.hasExtraCells) {
    return describeRow(row, [{ code: 'extra_cells' }]);
  }
  const name = readName(row);
  const birthDate = parseBirthDate(row.getText('birthDate'), dateOrder, today);
  const groupNames = readGroupNames(row, options);
  const problems = [
    ...listNameProblems([name.firstName, name.lastName]),
    ...listDateProblems(row.getText('birthDate'), birthDate, today),
  ];
  if (groupNames.some(({ length }) => length > MAX_NAME_LENGTH)) {
    problems.push({ code: 'invalid_group' });
  }
  if (birthDate === null || problems.length > 0) {
    return describeRow(row, problems);
  }

  const { notices, ...medicalDetails } = readMedicalDetails(row);
  const guardians = readAdults(guardianCells, {
    countryCode,
    defaultRelation: defaultRelations.guardian,
  });
  const emergencyContacts = readAdults([getAdultCells(row, 'emergency')], {
    countryCode,
    defaultRelation: defaultRelations.emergencyContact,
  });
  const details = {
    ...medicalDetails,
    groupNames,
    guardians: guardians.adults,
    emergencyContacts: emergencyContacts.adults,
  };
  if (!childDetailsSchema.safeParse(details).success) {
    return describeRow(row, [{ code: 'over_limit' }]);
  }
  return {
    ...describeRow(row, [...notices, ...guardians.notices, ...emergencyContacts.notices]),
    child: { ...name, birthDate, ...details },
  };
}
