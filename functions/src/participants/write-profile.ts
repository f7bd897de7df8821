import type { MedicalSummary } from '@kinlatch/domain/contracts/participants';
import { buildParticipant, type Participant } from '@kinlatch/domain/entities/participant';
import {
  getMedicalChanges,
  removeDuplicateAllergies,
} from '@kinlatch/domain/rules/medical-details';
import type { CareDetails } from '@kinlatch/domain/schemas/participants';
import type { OrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { applyPhotoChange } from '../photos/apply-photo-change';
import { readMedicalNotes, writeMedicalNotes } from './medical-notes';
import { writeParticipant } from './write-participant';

async function hasMedicalChanges(
  context: OrgContext,
  before: Participant,
  after: Participant,
  medicalNotes: string | null,
): Promise<boolean> {
  const storedNotes = medicalNotes === null ? null : await readMedicalNotes(context, before.id);
  return (
    getMedicalChanges({ ...before, medicalNotes: storedNotes }, { ...after, medicalNotes }) !== null
  );
}

function assertMedicalRevision(stored: Participant, expectedRevision: number | null): void {
  const { allergies, hasMedicalFlag, hasMedicalNotes, medicalRevision } = stored;
  if (expectedRevision !== null && expectedRevision !== medicalRevision) {
    const latest: MedicalSummary = { allergies, hasMedicalFlag, hasMedicalNotes, medicalRevision };
    throw new RefusalError(
      'stale_medical_revision',
      `expectedMedicalRevision is ${expectedRevision}, but medicalRevision is ${medicalRevision}`,
      { latest },
    );
  }
}

/**
 * Writes `profile` with `details` applied over it. `before` is undefined for a new participant.
 * A change of allergies, flag or notes is refused when it was made from an earlier revision.
 */
export async function writeProfile(
  context: OrgContext,
  before: Participant | undefined,
  profile: Participant,
  details: CareDetails,
): Promise<void> {
  const subject = { subjectType: 'participant', subjectId: profile.id } as const;
  const after = buildParticipant({
    ...profile,
    photoId: await applyPhotoChange(context, subject, profile.photoId, details.photo),
    allergies: removeDuplicateAllergies(details.allergies),
    hasMedicalFlag: details.hasMedicalFlag,
  });
  if (before && (await hasMedicalChanges(context, before, after, details.medicalNotes))) {
    assertMedicalRevision(before, details.expectedMedicalRevision);
    after.medicalRevision += 1;
  }
  writeParticipant(context, before, after);
  if (details.medicalNotes !== null) {
    await writeMedicalNotes(context, profile.id, details.medicalNotes);
  }
}
