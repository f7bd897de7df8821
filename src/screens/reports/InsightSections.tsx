import type { ReportFilter } from '@kinlatch/domain/contracts/reports';
import { INSIGHT_KINDS, type InsightKind, type Report } from '@kinlatch/domain/entities/reports';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Fragment, type ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useTranslation } from '../../i18n/use-translation';
import { InsightRow } from './InsightRow';
import { useReportFormatters } from './useReportFormatters';

const INSIGHT_ICONS: Record<InsightKind, LucideIcon> = {
  absentees: CalendarX,
  firstVisits: Sparkles,
  latePickups: Clock,
  overrides: ShieldAlert,
};

interface InsightSectionsProps {
  insights: Report['insights'];
  filter: ReportFilter;
}

export function InsightSections({ insights, filter }: InsightSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatCount } = useReportFormatters();
  const emptyKinds = INSIGHT_KINDS.filter(kind => insights[kind].totalCount === 0);

  function renderSection(kind: InsightKind): ReactElement {
    const { items, totalCount } = insights[kind];
    const title = t(`reports.insights.${kind}`);
    const total = formatCount(totalCount);
    const label = t('reports.insights.seeAll', { total });
    const action = {
      label,
      accessibilityLabel: `${title}, ${label}`,
      onPress: () => navigate('ReportInsight', { kind, filter }),
    };
    return (
      <Fragment key={kind}>
        <SectionHeader
          title={title}
          {...(totalCount > items.length ? { action } : { detail: total })}
        />
        <ListGroup>
          {items.map(item => (
            <InsightRow key={item.id} kind={kind} item={item} />
          ))}
        </ListGroup>
      </Fragment>
    );
  }

  return (
    <>
      {INSIGHT_KINDS.filter(kind => !emptyKinds.includes(kind)).map(renderSection)}
      {emptyKinds.length > 0 && (
        <>
          <SectionHeader title={t('reports.insights.nothingToReport')} />
          <ListGroup>
            {emptyKinds.map(kind => (
              <ListRow
                key={kind}
                leading={<IconTile icon={INSIGHT_ICONS[kind]} tone="neutral" size={36} />}
                title={t(`reports.insights.${kind}`)}
                value={t('reports.insights.none')}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
