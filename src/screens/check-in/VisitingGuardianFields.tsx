import type { ReactElement } from 'react';
import {
  EMAIL_INPUT_PROPS,
  FormTextField,
  NAME_INPUT_PROPS,
} from '../../components/forms/FormTextField';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { Card } from '../../components/lists/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useTranslation } from '../../i18n/use-translation';
import { FormPhoneField } from '../shared/FormPhoneField';
import type { FirstVisitControl } from './first-visit-form';

interface VisitingGuardianFieldsProps {
  control: FirstVisitControl;
  isEmergencyContact: boolean;
  onEmergencyContactChange: (isEmergencyContact: boolean) => void;
}

export function VisitingGuardianFields({
  control,
  isEmergencyContact,
  onEmergencyContactChange,
}: VisitingGuardianFieldsProps): ReactElement {
  const { t } = useTranslation();
  const nameProps = { ...NAME_INPUT_PROPS, control };
  return (
    <>
      <SectionHeader title={t('checkIn.firstVisit.guardian')} />
      <Card>
        <FormTextField
          {...nameProps}
          name="guardian.name"
          label={t('checkIn.firstVisit.guardianName')}
        />
        <FormPhoneField control={control} name="guardian.phone" label={t('common.fields.phone')} />
        <FormTextField
          {...nameProps}
          name="guardian.relation"
          label={t('common.fields.relation')}
        />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="guardian.email"
          label={t('common.fields.email')}
          hint={t('checkIn.firstVisit.emailHint')}
          isOptional
        />
      </Card>
      <ListGroup>
        <SwitchRow
          title={t('checkIn.firstVisit.isEmergencyContact')}
          isOn={isEmergencyContact}
          onChange={onEmergencyContactChange}
        />
      </ListGroup>
      {!isEmergencyContact && (
        <Card>
          <FormTextField
            {...nameProps}
            name="emergencyContact.name"
            label={t('checkIn.firstVisit.emergency.name')}
          />
          <FormPhoneField
            control={control}
            name="emergencyContact.phone"
            label={t('checkIn.firstVisit.emergency.phone')}
          />
          <FormTextField
            {...nameProps}
            name="emergencyContact.relation"
            label={t('checkIn.firstVisit.emergency.relation')}
          />
        </Card>
      )}
    </>
  );
}
