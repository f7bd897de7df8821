import type { ReportSession } from '@kinlatch/domain/entities/reports';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';

interface SessionListSheetProps {
  sessions: readonly ReportSession[];
  onClose: () => void;
}

/** The chart's figures as text, latest first. */
export function SessionListSheet({ sessions, onClose }: SessionListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRelativeDay } = useFormatters();
  return (
    <Sheet
      title={t('reports.sessionCount', { count: sessions.length })}
      layout="fixed"
      onClose={onClose}
    >
      <VirtualList
        items={sessions.map(session => ({ ...session, id: session.eventId })).reverse()}
        renderItem={({ eventId, eventName, startsAt, checkInCount }) => (
          <ListRow
            title={formatRelativeDay(startsAt)}
            subtitle={eventName}
            badge={{ tone: 'primary', label: t('reports.checkInCount', { count: checkInCount }) }}
            onPress={() => navigate('EventDetail', { eventId })}
          />
        )}
      />
    </Sheet>
  );
}
