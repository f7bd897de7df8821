import {
  type ColumnFields,
  IMPORT_FIELDS,
  type ImportField,
} from '@kinlatch/domain/entities/roster-import';
import { acceptsSeveralColumns } from '@kinlatch/domain/rules/roster-import';
import { normaliseText } from '@kinlatch/domain/text';

const CHILD_WORDS =
  /^(childs?|students?|participants?|kids?) (?=\S)| (del|de la) (nin[oa]|alumn[oa]|menor)$/;
const ADULT_WORDS =
  /\b(guardians?|parents?|carers?|mothers?|mums?|moms?|fathers?|dads?|tutora?|madre|padre|emergency|emergencia)\b/g;
const FILLER_WORDS = /\b(contacts?|contacto|primary|secondary|second|segundo|de|del|la|1|2)\b/g;
const PHONE_PATTERN =
  /^((mobile|cell|home|work|primary|contact) ?)?(phone|telephone|tel|telefono|mobile|cell|celular|movil)( (number|no))?$/;
const EMAIL_PATTERN = /^((home|work|primary|contact) )?(e ?mail( address)?|correo( electronico)?)$/;
const LAST_NAME_PATTERN = /^(last( ?name)?|surname|family name|apellidos?)$/;

const PERSON_PATTERNS: [ImportField, RegExp][] = [
  ['firstName', /^(first( ?name)?|given name|forename|nombres?)$/],
  ['lastName', LAST_NAME_PATTERN],
  ['fullName', /^((full ?)?name|student|participant|nombre completo)$/],
  ['birthDate', /^(birth ?(date|day)|date of birth|dob|born|(fecha de )?nacimiento)$/],
  ['group', /^(groups?|class(room)?|(home)?rooms?|grupos?|clase|salon)( name)?$/],
  ['allergies', /\ball?erg/],
  ['medicalNotes', /^((medical|health)( (notes?|info(rmation)?|conditions?|needs))?)$/],
  ['medicalNotes', /^(medications?|special needs|notas medicas|medicamentos)$/],
  ['householdId', /^(household|family) id$/],
  ['householdRole', /^((family|household) role|is child|child)$/],
  ['isPrimaryContact', /^household primary contact$/],
  ['phone', PHONE_PATTERN],
  ['email', EMAIL_PATTERN],
];

const ADULT_PART_PATTERNS: [string, RegExp][] = [
  ['Name', /^((full ?|first ?)?name|nombre)?$/],
  ['LastName', LAST_NAME_PATTERN],
  ['Phone', PHONE_PATTERN],
  ['Phone', /^number$/],
  ['Email', EMAIL_PATTERN],
  ['Relation', /^(relation(ship)?( to child)?|parentesco|relacion)$/],
];

/** Reduces "Parent_1 firstName (required)" to "parent 1 first name". */
function normaliseHeader(header: string): string {
  return normaliseText(
    header
      .slice(0, 100)
      .replace(/([a-z])([A-Z\d])/g, '$1 $2')
      .replace(/\(\D*\)/g, ' ')
      .replace(/[^\p{L}\p{M}\d'’.]+/gu, ' '),
  );
}

function getAdultSlot(header: string): string | null {
  const isSecond = /\b(2|second|secondary|segundo|fathers?|dads?|padre)\b/.test(header);
  if (header.includes('emergenc')) {
    return isSecond ? null : 'emergency';
  }
  return isSecond ? 'secondGuardian' : 'guardian';
}

function findField(name: string): ImportField | null {
  return IMPORT_FIELDS.find(field => field === name) ?? null;
}

export function matchHeader(text: string): ImportField | null {
  const header = normaliseHeader(text);
  if (header.match(ADULT_WORDS)) {
    const rest = normaliseText(header.replace(ADULT_WORDS, '').replace(FILLER_WORDS, ''));
    const part = ADULT_PART_PATTERNS.find(([, pattern]) => pattern.test(rest))?.[0];
    const slot = getAdultSlot(header);
    if (part && slot) {
      return findField(slot + part);
    }
  }
  const subject = header.replace(CHILD_WORDS, '');
  return PERSON_PATTERNS.find(([, pattern]) => pattern.test(subject))?.[0] ?? null;
}

/** Proposes a field for each header. The patterns cover Planning Center, Breeze, ChurchCRM and Brightwheel. */
export function matchColumns(headers: readonly string[]): ColumnFields {
  const names = headers.map(normaliseHeader);
  const fields: ColumnFields = [];
  for (const [index, name] of names.entries()) {
    const matched = matchHeader(name);
    const isRepeatedGuardian = matched?.startsWith('guardian') && names.indexOf(name) < index;
    const field = isRepeatedGuardian
      ? findField(String(matched).replace('guardian', 'secondGuardian'))
      : matched;
    const isTaken = field !== null && fields.includes(field) && !acceptsSeveralColumns(field);
    fields.push(isTaken ? null : field);
  }

  // These headers take their meaning from the other columns.
  const hasName =
    fields.includes('fullName') || (fields.includes('firstName') && fields.includes('lastName'));
  return fields.map((field, index) => {
    if (!hasName && (names[index] === 'child' || names[index] === 'nombre')) {
      return fields.includes('lastName') ? 'firstName' : 'fullName';
    }
    if (field === 'fullName' && fields.includes('lastName')) {
      return fields.includes('firstName') ? null : 'firstName';
    }
    const needsHousehold = fields.includes('householdRole') && !fields.includes('householdId');
    return needsHousehold && names[index] === 'family' ? 'householdId' : field;
  });
}
