import type { guardianSchema } from '@kinlatch/domain/schemas/participants';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormTextField, NAME_INPUT_PROPS } from '../../../components/forms/FormTextField';
import { Chip } from '../../../components/inputs/Chip';
import { Row, Stack } from '../../../components/layout/Stack';
import { useTranslation } from '../../../i18n/use-translation';
import { FormPhoneField } from '../../shared/FormPhoneField';

type ContactValues = z.input<typeof guardianSchema>;

/** Where a surrounding form holds contacts: `contact` for a single one, and the lists for a new participant's. */
export interface ContactFormValues {
  contact: ContactValues;
  guardians: ContactValues[];
  emergencyContacts: Pick<ContactValues, 'name' | 'phone' | 'relation'>[];
}

export type GuardianPath = 'contact' | `guardians.${number}`;

const SUGGESTED_RELATIONS = {
  guardians: ['mother', 'father', 'grandparent'],
  emergency: ['grandparent', 'friend', 'neighbour'],
} as const;

interface ContactFieldsProps {
  kind: keyof typeof SUGGESTED_RELATIONS;
  path: GuardianPath | `emergencyContacts.${number}`;
}

export function ContactFields({ kind, path }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ContactFormValues>();
  const relation = useWatch({ control, name: `${path}.relation` });
  const suggestions = SUGGESTED_RELATIONS[kind].map(name => t(`participants.relations.${name}`));

  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name={`${path}.name`}
        label={t(`participants.${kind}.name`)}
      />
      <FormPhoneField
        control={control}
        name={`${path}.phone`}
        label={t(`participants.${kind}.phone`)}
      />
      <Stack gap={10}>
        <FormTextField
          control={control}
          name={`${path}.relation`}
          label={t(`participants.${kind}.relation`)}
        />
        <Row gap={8} isWrapping>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === relation}
              onPress={() =>
                setValue(`${path}.relation`, suggestion, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </Row>
      </Stack>
    </>
  );
}
