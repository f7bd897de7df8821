import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRoster } from '../../../hooks/useRoster';
import { useTranslation } from '../../../i18n/use-translation';
import { joinDetails } from '../../../utils/join-details';
import { PersonAvatar } from '../../shared/PersonAvatar';

interface DuplicateSheetProps {
  duplicates: Participant[];
  onConfirm: () => void;
  onClose: () => void;
}

export function DuplicateSheet({
  duplicates,
  onConfirm,
  onClose,
}: DuplicateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const { formatDate } = useFormatters();
  const contactsById = useRoster().data?.contactsById;

  return (
    <Sheet
      title={t('participants.duplicate.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('participants.duplicate.confirm')}
            variant="tinted"
            onPress={onConfirm}
          />
          <Button label={t('common.discard.cancel')} variant="neutral" onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{t('participants.duplicate.message')}</Text>
      <ListGroup>
        {duplicates.map(participant => (
          <ListRow
            key={participant.id}
            leading={<PersonAvatar name={getFullName(participant)} photoId={participant.photoId} />}
            title={getFullName(participant)}
            subtitle={joinDetails(
              formatDate(participant.birthDate, 'dateWithYear'),
              contactsById?.[participant.id]?.guardians[0]?.name,
            )}
            badge={participant.archived ? { label: t('participants.archive.badge') } : undefined}
            onPress={() =>
              dispatch(StackActions.push('ParticipantDetail', { participantId: participant.id }))
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
