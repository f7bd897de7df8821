import { getFullName } from '@kinlatch/domain/entities/participant';
import { sortByKey } from '@kinlatch/domain/lists';
import { isPickupContact, listCollectors } from '@kinlatch/domain/rules/collectors';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useRoster } from '../../hooks/useRoster';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { PersonAvatar } from '../shared/PersonAvatar';

/** The participants for whom `userId` is a guardian or a pickup contact. */
export function LinkedChildren({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatPhone } = useFormatters();
  const { contactsById, participantsById } = useRoster().data ?? {};
  const links = useMemo(
    () =>
      Object.values(contactsById ?? {})
        .filter(({ linkedUserIds }) => linkedUserIds.includes(userId))
        .flatMap(contacts => {
          const participant = participantsById?.[contacts.id];
          const record = listCollectors(contacts).find(collector => collector.userId === userId);
          return participant && record ? [{ participant, record }] : [];
        }),
    [contactsById, participantsById, userId],
  );
  if (links.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('members.detail.children')} />
      <ListGroup>
        {sortByKey(links, ({ participant }) => participant.firstName).map(
          ({ participant, record }) => (
            <ListRow
              key={participant.id}
              leading={
                <PersonAvatar name={getFullName(participant)} photoId={participant.photoId} />
              }
              title={getFullName(participant)}
              subtitle={joinDetails(
                t(
                  isPickupContact(record)
                    ? 'common.roles.pickup_contact'
                    : 'members.detail.guardian',
                ),
                formatPhone(record.phone),
              )}
              onPress={() => navigate('ParticipantDetail', { participantId: participant.id })}
            />
          ),
        )}
      </ListGroup>
    </>
  );
}
