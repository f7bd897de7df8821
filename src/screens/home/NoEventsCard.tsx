import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/lists/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { EventRow } from '../events/EventRow';

export function NoEventsCard({
  nextEvent,
  now,
}: {
  nextEvent: OrgEvent | undefined;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isAdmin } = useSession();
  return (
    <>
      <Card style={styles.card}>
        <EmptyState
          illustration="calendar"
          title={t('home.today.emptyTitle')}
          message={t(isAdmin ? 'events.list.createMessage' : 'home.today.emptyMessage')}
          action={
            isAdmin
              ? { icon: Plus, label: t('events.create'), onPress: () => navigate('EventEdit') }
              : undefined
          }
        />
      </Card>
      {nextEvent && (
        <>
          <SectionHeader
            title={t('home.today.next')}
            action={{ label: t('home.today.allEvents'), onPress: () => navigate('Events') }}
          />
          <ListGroup>
            <EventRow event={nextEvent} now={now} />
          </ListGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
