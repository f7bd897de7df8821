import type { ChildDetails, ImportNotice } from '@kinlatch/domain/entities/roster-import';
import { removeDuplicateAllergies, splitAllergies } from '@kinlatch/domain/rules/medical-details';
import { allergiesSchema, MAX_NAME_LENGTH } from '@kinlatch/domain/schemas/fields';
import { isAffirmative, isNegative, type SourceCell, type SourceRow } from './source-row';

const NONE_PATTERN =
  /^(none( known)?|no (known )?allergies|nka|nkda|na|nil|ningun[oa]|sin alergias)\.?$/i;

type MedicalCells = Pick<ChildDetails, 'allergies' | 'hasMedicalFlag' | 'medicalNotes'>;

function hasContent({ text }: SourceCell): boolean {
  return !NONE_PATTERN.test(text) && !isNegative(text);
}

/** A "yes" under "Peanut allergy" takes the header's words. A bracketed list stays with its allergy. */
function listAllergies({ header, text }: SourceCell): string[] {
  if (isAffirmative(text)) {
    return /^((has|any) )?all?erg\w*\??$/i.test(header) ? [] : splitAllergies(header);
  }
  return splitAllergies(text.replace(/\([^()]*\)/g, list => list.replace(/ ?[,;] ?/g, ' / ')));
}

/** Allergy text that does not fit the list goes into the notes in full, and sets the flag. */
export function readMedicalDetails(row: SourceRow): MedicalCells & { notices: ImportNotice[] } {
  const allergyCells = row.listCells('allergies').filter(hasContent);
  const listed = allergyCells.flatMap(listAllergies);
  const short = listed.filter(({ length }) => length <= MAX_NAME_LENGTH);
  const allergies = allergiesSchema.safeParse(short).data ?? [];
  const hasOverflow = allergies.length < listed.length;

  const noteCells = [
    ...(hasOverflow ? allergyCells : []),
    ...row.listCells('medicalNotes').filter(hasContent),
  ];
  const formatNote = ({ header, text }: SourceCell): string =>
    header === '' || /not[ea]/i.test(header) ? text : `${header}: ${text}`;
  return {
    allergies: removeDuplicateAllergies(allergies),
    hasMedicalFlag: allergyCells.length > 0,
    medicalNotes: noteCells.map(formatNote).join('\n'),
    notices: hasOverflow ? [{ code: 'allergies_in_notes' }] : [],
  };
}
