import { isSameName } from '../text';

export interface MedicalDetails {
  allergies: string[];
  hasMedicalFlag: boolean;
  /** Null while the stored notes have not been read. */
  medicalNotes: string | null;
}

export interface MedicalChanges {
  addedAllergies: string[];
  removedAllergies: string[];
  hasFlagChanged: boolean;
  haveNotesChanged: boolean;
}

export function includesAllergy(allergies: readonly string[], allergy: string): boolean {
  return allergies.some(other => isSameName(other, allergy));
}

/** Keeps the first spelling of each allergy. */
export function removeDuplicateAllergies(allergies: readonly string[]): string[] {
  return allergies.filter((allergy, index) => !includesAllergy(allergies.slice(0, index), allergy));
}

/** Splits typed text such as "kiwi, latex" into allergies. */
export function splitAllergies(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map(allergy => allergy.trim())
    .filter(allergy => allergy !== '');
}

function subtractItems(items: readonly string[], excluded: readonly string[]): string[] {
  return items.filter(item => !excluded.includes(item));
}

/** Returns null when `before` and `after` do not differ. */
export function getMedicalChanges(
  before: MedicalDetails,
  after: MedicalDetails,
): MedicalChanges | null {
  const addedAllergies = subtractItems(after.allergies, before.allergies);
  const removedAllergies = subtractItems(before.allergies, after.allergies);
  const hasFlagChanged = before.hasMedicalFlag !== after.hasMedicalFlag;
  const haveNotesChanged = before.medicalNotes !== after.medicalNotes;
  return addedAllergies.length + removedAllergies.length > 0 || hasFlagChanged || haveNotesChanged
    ? { addedAllergies, removedAllergies, hasFlagChanged, haveNotesChanged }
    : null;
}

function mergeAllergies(base: string[], local: string[], remote: string[]): string[] {
  const remoteRemovals = subtractItems(base, remote);
  const remoteAdditions = subtractItems(remote, base);
  return removeDuplicateAllergies([...subtractItems(local, remoteRemovals), ...remoteAdditions]);
}

/** Notes that both edits changed are kept whole, one after the other: merging by line could attach a dose to the wrong medicine. */
function mergeNotes(
  base: string | null,
  local: string | null,
  remote: string | null,
): string | null {
  if (local === base || local === remote) {
    return remote;
  }
  return remote === base ? local : [remote, local].filter(Boolean).join('\n\n');
}

/** A three-way merge of two edits of `base`. */
export function mergeMedicalDetails(
  base: MedicalDetails,
  local: MedicalDetails,
  remote: MedicalDetails,
): MedicalDetails {
  return {
    allergies: mergeAllergies(base.allergies, local.allergies, remote.allergies),
    hasMedicalFlag:
      local.hasMedicalFlag === base.hasMedicalFlag ? remote.hasMedicalFlag : local.hasMedicalFlag,
    medicalNotes: mergeNotes(base.medicalNotes, local.medicalNotes, remote.medicalNotes),
  };
}
