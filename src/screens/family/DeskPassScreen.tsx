import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Card } from '../../components/lists/Card';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { DeskPassRefusal } from './DeskPassRefusal';
import { IconNote } from './IconNote';
import { PassFrame } from './PassFrame';
import { PassTicket } from './PassTicket';
import { TicketSkeleton } from './TicketSkeleton';
import { useDeskPass } from './useDeskPass';

/** The pass of a guardian who has not joined, shown by staff to photograph or write down. */
export function DeskPassScreen({ route }: ScreenProps<'DeskPass'>): ReactElement {
  const { attendanceId } = route.params;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const { data, error, retry } = useDeskPass(attendanceId);
  const [passId, setPassId] = useState<string>();
  const pass = data?.passes.find(({ id }) => id === passId) ?? data?.passes[0];

  if (!data || !pass) {
    return (
      <PassFrame title={t('family.desk.title')} showsQrCode={false}>
        <Card>
          {error && <DeskPassRefusal attendanceId={attendanceId} error={error} onRetry={retry} />}
          {!error && isOnline && <TicketSkeleton />}
          {!error && !isOnline && (
            <EmptyState
              illustration="cloud"
              title={t('family.desk.offlineTitle')}
              message={t('family.desk.offlineMessage')}
            />
          )}
        </Card>
      </PassFrame>
    );
  }

  return (
    <PassFrame title={t('family.desk.title')} showsQrCode>
      {data.passes.length > 1 && (
        <SegmentedControl
          options={data.passes.map(({ id, collectorName }) => ({
            value: id,
            label: collectorName,
          }))}
          value={pass.id}
          onChange={setPassId}
        />
      )}
      <PassTicket pass={pass} />
      <IconNote
        icon={Camera}
        text={t('family.desk.instruction', { time: formatTime(data.visibleUntil) })}
        color="white"
        isCentred
      />
    </PassFrame>
  );
}
