import type { ImportedAdult, ImportNotice } from '@kinlatch/domain/entities/roster-import';
import { isPresent } from '@kinlatch/domain/lists';
import { parsePhone } from '@kinlatch/domain/phone';
import { emailSchema, nameSchema, phoneSchema } from '@kinlatch/domain/schemas/fields';
import { isSameName } from '@kinlatch/domain/text';
import type { SourceCell, SourceRow } from './source-row';

const MAX_NOTICE_VALUE_LENGTH = 80;

export interface AdultCells {
  name: string;
  phones: SourceCell[];
  emails: SourceCell[];
  relation: string;
}

export interface AdultOptions {
  countryCode: string;
  defaultRelation: string;
}

interface AdultList {
  adults: ImportedAdult[];
  notices: ImportNotice[];
}

export function truncateCell(text: string): string {
  return text.slice(0, MAX_NOTICE_VALUE_LENGTH);
}

export function getAdultCells(
  row: SourceRow,
  slot: 'guardian' | 'secondGuardian' | 'emergency',
): AdultCells {
  return {
    name: `${row.getText(`${slot}Name`)} ${row.getText(`${slot}LastName`)}`.trim(),
    phones: row.listCells(`${slot}Phone`),
    emails: slot === 'emergency' ? [] : row.listCells(`${slot}Email`),
    relation: row.getText(`${slot}Relation`),
  };
}

function parsePhoneCell({ text }: SourceCell, countryCode: string): string | undefined {
  // Scientific notation has lost digits. A trailing ".0" is a number format.
  return /\de[+-]?\d/i.test(text)
    ? undefined
    : phoneSchema.safeParse(parsePhone(text.replace(/^(\d+)\.0+$/, '$1'), countryCode)).data;
}

function readAdult(cells: AdultCells, { countryCode, defaultRelation }: AdultOptions): AdultList {
  const [phoneText, emailText] = [cells.phones, cells.emails].map(
    ([cell]) => cell && truncateCell(cell.text),
  );
  const name = nameSchema.safeParse(cells.name).data;
  if (name === undefined) {
    const value = truncateCell(cells.name) || (phoneText ?? emailText);
    return { adults: [], notices: [{ code: 'adult_without_name', value }] };
  }
  const phone = cells.phones.map(cell => parsePhoneCell(cell, countryCode)).find(isPresent);
  if (phone === undefined) {
    const notice: ImportNotice = phoneText
      ? { code: 'invalid_phone', name, value: phoneText }
      : { code: 'adult_without_phone', name };
    return { adults: [], notices: [notice] };
  }
  const email = cells.emails.map(({ text }) => emailSchema.safeParse(text).data).find(isPresent);
  const relation = nameSchema.safeParse(cells.relation || defaultRelation).data ?? defaultRelation;
  return {
    adults: [{ name, phone, email: email ?? null, relation }],
    notices: emailText && !email ? [{ code: 'invalid_email', name, value: emailText }] : [],
  };
}

/** Leaves out each adult who has no usable name or phone, with a notice. An address is one account, so only its first holder keeps it. */
export function readAdults(cellsList: readonly AdultCells[], options: AdultOptions): AdultList {
  const results = cellsList
    .filter(({ name, phones, emails }) => name !== '' || phones.length + emails.length > 0)
    .map(cells => readAdult(cells, options));
  const adults: ImportedAdult[] = [];
  for (const adult of results.flatMap(result => result.adults)) {
    if (!adults.some(({ name }) => isSameName(name, adult.name))) {
      const isEmailTaken = adults.some(({ email }) => email === adult.email);
      adults.push(isEmailTaken ? { ...adult, email: null } : adult);
    }
  }
  return { adults, notices: results.flatMap(({ notices }) => notices) };
}
