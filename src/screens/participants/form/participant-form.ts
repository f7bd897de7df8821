import type { Participant } from '@kinlatch/domain/entities/participant';
import {
  type MedicalDetails,
  removeDuplicateAllergies,
  splitAllergies,
} from '@kinlatch/domain/rules/medical-details';
import { allergiesSchema, idSchema } from '@kinlatch/domain/schemas/fields';
import {
  createBirthDateSchema,
  createContactListSchema,
  emergencyContactSchema,
  guardianSchema,
  participantSchema,
} from '@kinlatch/domain/schemas/participants';
import { useFormContext, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { generateId } from '../../../utils/generate-id';

const formSchema = participantSchema.extend({
  /** Typed allergies that have not become chips. Saving includes them. */
  allergyText: z
    .string()
    .refine(
      text => allergiesSchema.safeParse(splitAllergies(text)).success,
      'participants.validation.allergyTooLong',
    ),
  excludedContactIds: z.array(idSchema),
  guardians: createContactListSchema(guardianSchema),
  emergencyContacts: createContactListSchema(emergencyContactSchema),
});

export type ParticipantDraft = z.input<typeof formSchema>;
export type ParticipantValues = z.output<typeof formSchema>;
export type ParticipantFormState = UseFormReturn<ParticipantDraft, unknown, ParticipantValues>;

export function createFormSchema(today: string): typeof formSchema {
  return formSchema.extend({ birthDate: createBirthDateSchema(today) });
}

export function useParticipantForm(): ParticipantFormState {
  return useFormContext<ParticipantDraft, unknown, ParticipantValues>();
}

/** The health details that an edit starts from. `medicalRevision` is null for a new participant. */
export interface MedicalBaseline extends MedicalDetails {
  medicalRevision: number | null;
}

export function getMedicalBaseline(participant: Participant | undefined): MedicalBaseline {
  return {
    allergies: participant?.allergies ?? [],
    hasMedicalFlag: participant?.hasMedicalFlag ?? false,
    medicalNotes: participant?.hasMedicalNotes ? null : '',
    medicalRevision: participant?.medicalRevision ?? null,
  };
}

export function getDefaultValues(
  participant: Participant | undefined,
  sibling: Participant | undefined,
): ParticipantDraft {
  const { medicalRevision, ...medicalDetails } = getMedicalBaseline(participant);
  return {
    ...medicalDetails,
    id: participant?.id ?? generateId(),
    firstName: participant?.firstName ?? '',
    lastName: (participant ?? sibling)?.lastName ?? '',
    birthDate: participant?.birthDate ?? '',
    groupIds: participant?.groupIds ?? [],
    photo: null,
    allergyText: '',
    siblingId: sibling?.id ?? null,
    excludedContactIds: [],
    guardians: [],
    emergencyContacts: [],
  };
}

export function listEnteredAllergies({ allergies, allergyText }: ParticipantDraft): string[] {
  return removeDuplicateAllergies([...allergies, ...splitAllergies(allergyText)]);
}
