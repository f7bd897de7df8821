import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { IconTile } from '../../../components/media/IconTile';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { translateAllergies } from '../../../i18n/allergens';
import { useTranslation } from '../../../i18n/use-translation';
import type { ConflictResolution, MedicalConflict } from './useParticipantSave';

interface MedicalConflictSheetProps {
  conflict: MedicalConflict;
  onResolve: (resolution: ConflictResolution) => void;
}

export function MedicalConflictSheet({
  conflict: { latest, changes },
  onResolve,
}: MedicalConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const showToast = useToast();

  function chooseResolution(resolution: ConflictResolution): void {
    onResolve(resolution);
    showToast({ message: t('participants.conflict.resolved') });
  }

  return (
    <Sheet
      title={t('participants.conflict.title')}
      onClose={() => onResolve('postpone')}
      footer={
        <>
          <Button
            label={t('participants.conflict.merge')}
            onPress={() => chooseResolution('merge')}
          />
          <Button
            label={t('participants.conflict.overwrite')}
            variant="dangerTinted"
            onPress={() => chooseResolution('overwrite')}
          />
        </>
      }
    >
      <Text color="muted">{t('participants.conflict.message')}</Text>
      <ListGroup>
        {changes.addedAllergies.length > 0 && (
          <ListRow
            leading={<IconTile icon={Plus} tone="warning" size={36} />}
            title={t('participants.conflict.added', { count: changes.addedAllergies.length })}
            subtitle={formatList(translateAllergies(t, changes.addedAllergies))}
          />
        )}
        {changes.removedAllergies.length > 0 && (
          <ListRow
            leading={<IconTile icon={Minus} tone="neutral" size={36} />}
            title={t('participants.conflict.removed', { count: changes.removedAllergies.length })}
            subtitle={formatList(translateAllergies(t, changes.removedAllergies))}
          />
        )}
        {changes.hasFlagChanged && (
          <ListRow
            leading={<IconTile icon={HeartPulse} tone="warning" size={36} />}
            title={t(`participants.conflict.${latest.hasMedicalFlag ? 'flagOn' : 'flagOff'}`)}
          />
        )}
        {changes.haveNotesChanged && (
          <ListRow
            leading={<IconTile icon={FileText} tone="info" size={36} />}
            title={t(`participants.conflict.${latest.medicalNotes ? 'notes' : 'notesErased'}`)}
            subtitle={latest.medicalNotes ?? undefined}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
