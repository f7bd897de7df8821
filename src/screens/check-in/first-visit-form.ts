import type { ActionInput, ParsedInput } from '@kinlatch/domain/actions';
import { attendanceContracts } from '@kinlatch/domain/contracts/attendance';
import { removeDuplicateAllergies, splitAllergies } from '@kinlatch/domain/rules/medical-details';
import { allergiesSchema } from '@kinlatch/domain/schemas/fields';
import { createBirthDateSchema } from '@kinlatch/domain/schemas/participants';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

interface VisitingChildValues {
  firstName: string;
  lastName: string;
  birthDate: string;
  /** Separated by commas. */
  allergies: string | null;
}

export type FirstVisitValues = Omit<ActionInput<'registerFamily'>, 'children'> & {
  children: VisitingChildValues[];
};
type Registration = ParsedInput<'registerFamily'>;
export type FirstVisitControl = Control<FirstVisitValues, unknown, Registration>;

export function buildChildValues(lastName: string): VisitingChildValues {
  return { firstName: '', lastName, birthDate: '', allergies: null };
}

/** An invalid allergy is reported on the text field, since no field shows the list's items. */
const allergyTextSchema = z
  .string()
  .nullable()
  .transform(text => removeDuplicateAllergies(splitAllergies(text ?? '')))
  .refine(
    allergies => allergiesSchema.safeParse(allergies).success,
    'checkIn.validation.allergies',
  );

export function createFirstVisitSchema(
  today: string,
  { isGuardianEmergencyContact }: { isGuardianEmergencyContact: boolean },
): z.ZodType<Registration, FirstVisitValues> {
  const { input } = attendanceContracts.registerFamily;
  const childSchema = input.shape.children.element.extend({
    birthDate: createBirthDateSchema(today),
    allergies: allergyTextSchema,
  });
  return input.extend({
    children: z.array(childSchema),
    // Hidden fields keep their text, and are neither validated nor sent.
    emergencyContact: isGuardianEmergencyContact
      ? z.custom<FirstVisitValues['emergencyContact']>().transform(() => null)
      : input.shape.emergencyContact,
  });
}
