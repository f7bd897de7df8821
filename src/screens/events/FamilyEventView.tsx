import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { sortByKey } from '@kinlatch/domain/lists';
import { isCheckInOpen, isExpectedAtEvent } from '@kinlatch/domain/rules/event-schedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useGroupNameFormatter } from '../../hooks/useGroups';
import { useNow } from '../../hooks/useNow';
import { useOwnChildren } from '../../hooks/useOwnChildren';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { PersonAvatar } from '../shared/PersonAvatar';
import { EventFacts } from './EventFacts';
import { EventHeading } from './EventHeading';

/** An event as parents and pickup contacts see it. */
export function FamilyEventView({ event }: { event: OrgEvent }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formatGroupNames = useGroupNameFormatter();
  const isOpen = isCheckInOpen(event, useSession().organisation.settings, useNow());
  const expectedChildren = sortByKey(
    (useOwnChildren().data ?? []).filter(child => isExpectedAtEvent(child, event)),
    getFullName,
  );
  const hasExpectedChildren = expectedChildren.length > 0 && event.cancelledAt === null;

  return (
    <Screen
      footer={
        isOpen &&
        hasExpectedChildren && (
          <Button
            label={t('events.detail.openChildren')}
            onPress={() => navigate('Tabs', { screen: 'ChildrenTab' }, { pop: true })}
          />
        )
      }
    >
      <EventHeading event={event} />
      <EventFacts event={event} />
      {hasExpectedChildren && (
        <>
          <SectionHeader title={t('events.detail.ownChildren')} />
          <ListGroup>
            {expectedChildren.map(child => (
              <ListRow
                key={child.id}
                leading={<PersonAvatar name={getFullName(child)} photoId={child.photoId} />}
                title={child.firstName}
                subtitle={formatGroupNames(child.groupIds)}
                onPress={() => navigate('ParticipantDetail', { participantId: child.id })}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
