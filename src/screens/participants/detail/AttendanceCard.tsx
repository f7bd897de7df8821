import {
  type Attendance,
  type AttendanceStatus,
  getLatestVisit,
} from '@kinlatch/domain/entities/attendance';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../../components/layout/Stack';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTranslation } from '../../../i18n/use-translation';
import type { Tone } from '../../../themes/colors';
import { SPACING } from '../../../themes/tokens';
import { VisitTimeline } from './VisitTimeline';

const STATUS_TONES: Record<AttendanceStatus, Tone> = {
  checked_in: 'success',
  checked_out: 'info',
  no_show: 'neutral',
};

export function AttendanceCard({ attendance }: { attendance: Attendance }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { status, eventName, eventStartsAt, earlierVisits } = attendance;

  return (
    <ListGroup>
      <ListRow
        title={formatRelativeDay(eventStartsAt)}
        subtitle={eventName}
        badge={{ tone: STATUS_TONES[status], label: t(`participants.history.status.${status}`) }}
      />
      {status !== 'no_show' && (
        <Stack gap={8} style={styles.visits}>
          {[...earlierVisits, getLatestVisit(attendance)].map((visit, index) => (
            <VisitTimeline key={index} visit={visit} />
          ))}
        </Stack>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  visits: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
});
