import { getCalendarDate } from '@kinlatch/domain/time';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import type { Tone } from '../../themes/colors';
import { joinDetails } from '../../utils/join-details';
import { PersonAvatar } from '../shared/PersonAvatar';
import type { HomeAlert, HomeAlertKind } from './useHomeAlerts';

const MAX_NAMES_IN_BANNER = 2;
const MAX_ROWS_WITHOUT_VIRTUALISATION = 8;

const APPEARANCES: Record<HomeAlertKind, { tone: Tone; icon: LucideIcon }> = {
  override_request: { tone: 'danger', icon: ShieldAlert },
  overdue_pickup: { tone: 'danger', icon: Clock },
  locked_code: { tone: 'danger', icon: Lock },
  sync_conflict: { tone: 'warning', icon: RefreshCwOff },
  late_pickup: { tone: 'warning', icon: Clock },
};

/** One banner for all `alerts` of a kind. A single alert opens directly, and several open a list. */
export function AlertBanner({
  kind,
  alerts,
}: {
  kind: HomeAlertKind;
  alerts: HomeAlert[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant, formatList, formatTime } = useFormatters();
  const { timezone } = useSession().organisation;
  const today = useToday();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = t(`home.alerts.${kind}`, { count: alerts.length });
  const onlyAlert = alerts.length === 1 ? alerts[0] : undefined;
  const isLongList = alerts.length > MAX_ROWS_WITHOUT_VIRTUALISATION;

  function describeEvent({ eventName, eventEndsAt }: HomeAlert): string {
    if (eventEndsAt === null) {
      return eventName;
    }
    const time =
      getCalendarDate(eventEndsAt, timezone) === today
        ? formatTime(eventEndsAt)
        : formatInstant(eventEndsAt, 'dateTime');
    return t('home.alerts.eventEnded', { eventName, time });
  }

  function summariseNames(): string {
    const names = alerts.slice(0, MAX_NAMES_IN_BANNER).map(alert => alert.participantName);
    const hiddenCount = alerts.length - names.length;
    return formatList(hiddenCount > 0 ? [...names, t('home.alerts.more', { hiddenCount })] : names);
  }

  function openAlert({ route }: HomeAlert): void {
    setIsListOpen(false);
    navigation.dispatch(CommonActions.navigate(route.name, route.params));
  }

  function renderRow(alert: HomeAlert): ReactElement {
    return (
      <ListRow
        key={alert.id}
        leading={<PersonAvatar name={alert.participantName} photoId={alert.photoId} />}
        title={alert.participantName}
        subtitle={describeEvent(alert)}
        onPress={() => openAlert(alert)}
      />
    );
  }

  return (
    <>
      <Banner
        {...APPEARANCES[kind]}
        title={title}
        message={
          onlyAlert
            ? joinDetails(onlyAlert.participantName, describeEvent(onlyAlert))
            : summariseNames()
        }
        onPress={() => (onlyAlert ? openAlert(onlyAlert) : setIsListOpen(true))}
      />
      {isListOpen && (
        <Sheet
          title={title}
          layout={isLongList ? 'fixed' : 'scroll'}
          onClose={() => setIsListOpen(false)}
        >
          {isLongList ? (
            <VirtualList items={alerts} renderItem={renderRow} />
          ) : (
            <ListGroup>{alerts.map(renderRow)}</ListGroup>
          )}
        </Sheet>
      )}
    </>
  );
}
