import type { InsightItem, InsightKind } from '@kinlatch/domain/entities/reports';
import { HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../components/feedback/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { type Translate, useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { PersonAvatar } from '../shared/PersonAvatar';
import { useReportFormatters } from './useReportFormatters';

function getDelayBadge(t: Translate, { pickup, session }: InsightItem): BadgeProps {
  if (!pickup?.releasedAt || !session) {
    return { tone: 'danger', label: t('reports.insights.notCollected') };
  }
  const delayMs = pickup.releasedAt - session.endsAt;
  const label =
    delayMs < 2 * HOUR_MS
      ? t('reports.insights.minutesLate', { count: Math.floor(delayMs / MINUTE_MS) })
      : t('reports.insights.hoursLate', { count: Math.floor(delayMs / HOUR_MS) });
  return { tone: 'warning', label };
}

export function InsightRow({ kind, item }: { kind: InsightKind; item: InsightItem }): ReactElement {
  const { participantId, participantName, photoId, session, pickup } = item;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatSessionDate } = useReportFormatters();
  const date = session ? formatSessionDate(session.startsAt) : '';
  const collectedBy = t('reports.insights.collectedBy', { name: pickup?.collectorName });
  const subtitles: Record<InsightKind, string> = {
    absentees: t(session ? 'reports.insights.lastHere' : 'reports.insights.notHereLately', {
      date,
    }),
    firstVisits: t('reports.insights.firstHere', { date }),
    latePickups: date,
    overrides: `${joinDetails(date, collectedBy)}\n“${pickup?.overrideReason}”`,
  };
  return (
    <ListRow
      leading={<PersonAvatar name={participantName} photoId={photoId} />}
      title={participantName}
      subtitle={subtitles[kind]}
      badge={kind === 'latePickups' ? getDelayBadge(t, item) : undefined}
      onPress={() => navigate('ParticipantDetail', { participantId })}
    />
  );
}
