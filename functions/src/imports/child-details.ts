import { childDetailsSchema } from '@kinlatch/domain/contracts/imports';
import type { Group } from '@kinlatch/domain/entities/participant';
import type { ChildDetails, ImportedAdult } from '@kinlatch/domain/entities/roster-import';
import { includesAllergy } from '@kinlatch/domain/rules/medical-details';
import { isSameName } from '@kinlatch/domain/text';
import type { ParticipantRecord } from '../contacts/participant-access';

interface KnownAdult {
  name: string;
  phone: string;
  email?: string | null;
  userId?: string | null;
}

export const EMPTY_DETAILS: ChildDetails = {
  groupNames: [],
  allergies: [],
  hasMedicalFlag: false,
  medicalNotes: '',
  guardians: [],
  emergencyContacts: [],
};

export function getStoredDetails(
  { participant, contacts }: ParticipantRecord,
  groups: readonly Group[],
  medicalNotes: string,
): ChildDetails {
  return {
    groupNames: groups
      .filter(({ id }) => participant.groupIds.includes(id))
      .map(({ name }) => name),
    allergies: participant.allergies,
    hasMedicalFlag: participant.hasMedicalFlag,
    medicalNotes,
    guardians: contacts.guardians,
    emergencyContacts: contacts.emergencyContacts.map(contact => ({ ...contact, email: null })),
  };
}

/** A phone identifies nobody here, because two adults of a household can share one. */
export function findAdult<Adult extends KnownAdult>(
  adults: readonly Adult[],
  { name, email }: ImportedAdult,
): Adult | undefined {
  return (
    adults.find(adult => email !== null && adult.email === email) ??
    adults.find(adult => isSameName(adult.name, name))
  );
}

/** Adults who are new, or whose phone or email differs. A member's details are never changed by a file. */
function listChangedAdults(
  knownAdults: readonly KnownAdult[],
  adults: readonly ImportedAdult[],
): ImportedAdult[] {
  return adults.filter(adult => {
    const known = findAdult(knownAdults, adult);
    const hasNewEmail = adult.email !== null && adult.email !== known?.email;
    return !known?.userId && (hasNewEmail || adult.phone !== known?.phone);
  });
}

/** What `imported` has that `known` lacks. An import removes nothing. */
export function getAdditions(known: ChildDetails, imported: ChildDetails): ChildDetails {
  const knownLines = known.medicalNotes.split('\n');
  return {
    groupNames: imported.groupNames.filter(
      name => !known.groupNames.some(knownName => isSameName(knownName, name)),
    ),
    allergies: imported.allergies.filter(allergy => !includesAllergy(known.allergies, allergy)),
    hasMedicalFlag: imported.hasMedicalFlag && !known.hasMedicalFlag,
    medicalNotes: imported.medicalNotes
      .split('\n')
      .filter(line => line !== '' && !knownLines.includes(line))
      .join('\n'),
    guardians: listChangedAdults(known.guardians, imported.guardians),
    emergencyContacts: listChangedAdults(known.emergencyContacts, imported.emergencyContacts),
  };
}

function mergeAdults(known: ImportedAdult[], added: ImportedAdult[]): ImportedAdult[] {
  return [...known.filter(adult => !findAdult(added, adult)), ...added];
}

export function mergeDetails(known: ChildDetails, additions: ChildDetails): ChildDetails {
  return {
    groupNames: [...known.groupNames, ...additions.groupNames],
    allergies: [...known.allergies, ...additions.allergies],
    hasMedicalFlag:
      known.hasMedicalFlag || additions.hasMedicalFlag || additions.medicalNotes !== '',
    medicalNotes: `${known.medicalNotes}\n${additions.medicalNotes}`.trim(),
    guardians: mergeAdults(known.guardians, additions.guardians),
    emergencyContacts: mergeAdults(known.emergencyContacts, additions.emergencyContacts),
  };
}

export function exceedsLimits(details: ChildDetails): boolean {
  const { error } = childDetailsSchema.safeParse(details);
  return error?.issues.some(({ code }) => code === 'too_big') ?? false;
}

export function excludeAdults<Details extends ChildDetails>(
  details: Details,
  excluded: readonly ImportedAdult[],
): Details {
  return {
    ...details,
    guardians: details.guardians.filter(adult => !excluded.includes(adult)),
    emergencyContacts: details.emergencyContacts.filter(adult => !excluded.includes(adult)),
  };
}
