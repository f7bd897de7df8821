import { getFullName } from '@kinlatch/domain/entities/participant';
import { StackActions, useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { IconTile } from '../../../components/media/IconTile';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSiblings } from '../../../hooks/useSiblings';
import { useTranslation } from '../../../i18n/use-translation';
import { PersonAvatar } from '../../shared/PersonAvatar';

interface SiblingsSectionProps {
  participantId: string;
  canAdd: boolean;
}

export function SiblingsSection({
  participantId,
  canAdd,
}: SiblingsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const { formatAge } = useFormatters();
  const siblings = useSiblings(participantId);
  if (siblings.length === 0 && !canAdd) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('participants.siblings.title')} />
      <ListGroup>
        {siblings.map(sibling => (
          <ListRow
            key={sibling.id}
            leading={<PersonAvatar name={getFullName(sibling)} photoId={sibling.photoId} />}
            title={getFullName(sibling)}
            subtitle={formatAge(sibling.birthDate)}
            onPress={() =>
              dispatch(StackActions.push('ParticipantDetail', { participantId: sibling.id }))
            }
          />
        ))}
        {canAdd && (
          <ListRow
            leading={<IconTile icon={UserPlus} />}
            title={t('participants.siblings.add')}
            subtitle={t('participants.siblings.addHint')}
            onPress={() =>
              dispatch(StackActions.push('ParticipantEdit', { siblingId: participantId }))
            }
          />
        )}
      </ListGroup>
    </>
  );
}
