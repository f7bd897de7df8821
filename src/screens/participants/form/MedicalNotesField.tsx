import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { useFormField } from '../../../components/forms/use-form-field';
import { TextField } from '../../../components/inputs/TextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Icon } from '../../../components/media/Icon';
import { useAction } from '../../../hooks/useAction';
import { useTranslation } from '../../../i18n/use-translation';
import { ErrorBanner } from '../../shared/ErrorBanner';
import {
  type ParticipantDraft,
  type ParticipantValues,
  useParticipantForm,
} from './participant-form';

interface MedicalNotesFieldProps {
  onNotesLoaded: (medicalNotes: string) => void;
}

/** Stored notes are read, and so audited, only when the user asks to edit them. */
export function MedicalNotesField({ onNotesLoaded }: MedicalNotesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useParticipantForm();
  const getMedicalNotes = useAction('getMedicalNotes');
  const { value, onChange, ...field } = useFormField<string, ParticipantDraft, ParticipantValues>({
    control,
    name: 'medicalNotes',
  });

  async function loadNotes(): Promise<void> {
    const result = await getMedicalNotes.run({ participantId: getValues('id') });
    if (result.isSuccess) {
      onNotesLoaded(result.output.medicalNotes);
    }
  }

  if (value !== null) {
    return (
      <TextField
        {...field}
        label={t('participants.notes.title')}
        placeholder={t('participants.notes.placeholder')}
        hint={t('participants.notes.hint')}
        value={value}
        onChangeText={onChange}
        multiline
        isOptional
      />
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Icon icon={Lock} />}
          title={t('participants.notes.title')}
          subtitle={t('participants.notes.onFile')}
          trailing={
            <Button
              label={t('common.edit')}
              accessibilityLabel={t('participants.notes.edit')}
              variant="tinted"
              isCompact
              isBusy={getMedicalNotes.isRunning}
              onPress={loadNotes}
            />
          }
        />
      </ListGroup>
      <ErrorBanner error={getMedicalNotes.error} onRetry={loadNotes} />
    </>
  );
}
