import type { MedicalSummary } from '@kinlatch/domain/contracts/participants';
import type { Participant } from '@kinlatch/domain/entities/participant';
import {
  getMedicalChanges,
  type MedicalChanges,
  mergeMedicalDetails,
} from '@kinlatch/domain/rules/medical-details';
import type { CareDetails } from '@kinlatch/domain/schemas/participants';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import type { RequestError } from '../../../services/firebase/request-error';
import {
  getMedicalBaseline,
  listEnteredAllergies,
  type MedicalBaseline,
  type ParticipantFormState,
  type ParticipantValues,
} from './participant-form';

/** Another person's change to the health details, made after the form's baseline. */
export interface MedicalConflict {
  latest: MedicalBaseline;
  changes: MedicalChanges;
}

export type ConflictResolution = 'merge' | 'overwrite' | 'postpone';

interface ParticipantSave {
  request: { isRunning: boolean; error: RequestError | undefined };
  conflict: MedicalConflict | null;
  /** Resolves to whether the values were saved. */
  saveValues: (values: ParticipantValues) => Promise<boolean>;
  resolveConflict: (resolution: ConflictResolution) => void;
  /** Puts the stored notes into the form and its baseline, once they have been read. */
  setStoredNotes: (medicalNotes: string) => void;
}

function getCareDetails(values: ParticipantValues, baseline: MedicalBaseline): CareDetails {
  const areNotesUnchanged =
    baseline.medicalRevision !== null && values.medicalNotes === baseline.medicalNotes;
  return {
    photo: values.photo,
    allergies: listEnteredAllergies(values),
    hasMedicalFlag: values.hasMedicalFlag,
    medicalNotes: areNotesUnchanged ? null : values.medicalNotes,
    expectedMedicalRevision: baseline.medicalRevision,
  };
}

/** Saves the form as an administrator or as a guardian, and handles a `stale_medical_revision` refusal. */
export function useParticipantSave(
  form: ParticipantFormState,
  participant: Participant | undefined,
): ParticipantSave {
  const { isAdmin } = useSession();
  const saveParticipant = useAction('saveParticipant');
  const updateCareDetails = useAction('updateCareDetails');
  const getMedicalNotes = useAction('getMedicalNotes');
  const saveRequest = isAdmin ? saveParticipant : updateCareDetails;
  const [baseline, setBaseline] = useState(() => getMedicalBaseline(participant));
  const [conflict, setConflict] = useState<MedicalConflict | null>(null);

  /** Reads the latest notes only if the form shows notes. Resolves to null when that read fails. */
  async function loadLatest(
    participantId: string,
    summary: MedicalSummary,
  ): Promise<MedicalBaseline | null> {
    if (baseline.medicalNotes === null) {
      return { ...summary, medicalNotes: null };
    }
    if (!summary.hasMedicalNotes) {
      return { ...summary, medicalNotes: '' };
    }
    const result = await getMedicalNotes.run({ participantId });
    return result.isSuccess ? { ...summary, ...result.output } : null;
  }

  async function saveValues(values: ParticipantValues, base = baseline): Promise<boolean> {
    getMedicalNotes.reset();
    const { allergyText, ...fields } = values;
    const details = getCareDetails(values, base);
    const result = await (isAdmin
      ? saveParticipant.run({ ...fields, ...details })
      : updateCareDetails.run({ participantId: values.id, ...details }));
    if (result.isSuccess || result.error.reasonCode !== 'stale_medical_revision') {
      return result.isSuccess;
    }

    const latest = await loadLatest(values.id, result.error.latest as MedicalSummary);
    if (!latest) {
      return false;
    }
    const changes = getMedicalChanges(base, latest);
    if (changes) {
      setConflict({ latest, changes });
      return false;
    }
    // The form already started from the latest values, so only the revision number was stale.
    setBaseline(latest);
    return saveValues(values, latest);
  }

  function mergeIntoForm(latest: MedicalBaseline): void {
    const { allergies, hasMedicalFlag, medicalNotes = null } = form.getValues();
    const local = { allergies, hasMedicalFlag, medicalNotes };
    const merged = mergeMedicalDetails(baseline, local, latest);
    form.setValue('allergies', merged.allergies);
    form.setValue('hasMedicalFlag', merged.hasMedicalFlag);
    form.setValue('medicalNotes', merged.medicalNotes);
  }

  function resolveConflict(resolution: ConflictResolution): void {
    setConflict(null);
    if (!conflict || resolution === 'postpone') {
      return;
    }
    if (resolution === 'merge') {
      mergeIntoForm(conflict.latest);
    }
    setBaseline(conflict.latest);
    saveRequest.reset();
  }

  function setStoredNotes(medicalNotes: string): void {
    setBaseline(current => ({ ...current, medicalNotes }));
    form.resetField('medicalNotes', { defaultValue: medicalNotes });
  }

  return {
    request: {
      isRunning: saveRequest.isRunning || getMedicalNotes.isRunning,
      error: getMedicalNotes.error ?? saveRequest.error,
    },
    conflict,
    saveValues,
    resolveConflict,
    setStoredNotes,
  };
}
