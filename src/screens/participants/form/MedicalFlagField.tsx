import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Icon } from '../../../components/media/Icon';
import { useTranslation } from '../../../i18n/use-translation';
import { useParticipantForm } from './participant-form';

export function MedicalFlagField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useParticipantForm();
  const { field } = useController({ control, name: 'hasMedicalFlag' });
  const hasAllergies = useWatch({ control, name: 'allergies' }).length > 0;
  const icon = <Icon icon={HeartPulse} color="warning" />;

  return (
    <ListGroup>
      {hasAllergies ? (
        <ListRow
          leading={icon}
          title={t('participants.form.flagIsOn')}
          subtitle={t('participants.form.flagSetByAllergy')}
        />
      ) : (
        <SwitchRow
          leading={icon}
          title={t('participants.form.flag')}
          subtitle={t('participants.form.flagHint')}
          isOn={field.value}
          onChange={field.onChange}
        />
      )}
    </ListGroup>
  );
}
