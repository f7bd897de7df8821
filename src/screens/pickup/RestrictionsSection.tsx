import type { PickupRestriction } from '@kinlatch/domain/entities/contacts';
import { getRestrictionPhotoId } from '@kinlatch/domain/rules/restrictions';
import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { PersonAvatar } from '../shared/PersonAvatar';
import { usePickupSubject } from './usePickupSubject';

/** A participant's restrictions. Staff read them, and administrators edit them. */
export function RestrictionsSection({
  participantId,
}: {
  participantId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const { formatDate } = useFormatters();
  const today = useToday();
  const contacts = usePickupSubject(participantId).data?.contacts;
  if (!contacts) {
    return null;
  }

  const openForm = (restrictionId?: string): void =>
    navigation.navigate('RestrictionEdit', { participantId, restrictionId });
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('pickup.restrictions.add'),
    onPress: () => openForm(),
  };

  const renderRestriction = (restriction: PickupRestriction): ReactElement => {
    const { id, name, validTo } = restriction;
    return (
      <ListRow
        key={id}
        leading={
          <PersonAvatar name={name} photoId={getRestrictionPhotoId(contacts, restriction)} />
        }
        title={name}
        subtitle={
          validTo === null
            ? t('pickup.restrictions.noEnd')
            : t('pickup.restrictions.until', { date: formatDate(validTo, 'dateWithYear') })
        }
        badge={
          validTo !== null && validTo < today
            ? { label: t('pickup.restrictions.ended') }
            : { label: t('pickup.restrictions.active'), tone: 'warning', icon: ShieldAlert }
        }
        onPress={isAdmin ? () => openForm(id) : undefined}
      />
    );
  };

  return (
    <>
      <SectionHeader
        title={t('pickup.restrictions.title')}
        action={isAdmin ? addAction : undefined}
      />
      <ListGroup>
        {contacts.restrictions.map(renderRestriction)}
        {contacts.restrictions.length === 0 && (
          <ListRow
            leading={<IconTile icon={ShieldCheck} tone="neutral" />}
            title={t('pickup.restrictions.emptyTitle')}
            subtitle={t(
              isAdmin ? 'pickup.restrictions.emptyAdmin' : 'pickup.restrictions.emptyVolunteer',
            )}
          />
        )}
      </ListGroup>
    </>
  );
}
