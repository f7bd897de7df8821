import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import type { AssignmentIssue } from '@kinlatch/domain/rules/duty-assignment';
import type { DutyCandidate } from '@kinlatch/domain/rules/duty-suggestions';
import type { DateRange } from '@kinlatch/domain/rules/report-range';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';

interface DutyText {
  /** "Jan 24" or "Jan 24 – Jan 31". A date in another year has its year. */
  formatDateRange: (range: DateRange) => string;
  /** "Sun, Jan 17 · 9:30 AM". */
  formatStart: (startsAt: number) => string;
  /** "Sunday School · Jan 17, 9:30 AM". */
  formatEventTitle: (duty: Duty) => string;
  describeIssues: (issues: readonly AssignmentIssue[]) => string;
  /** The candidate's issues, or else when they last served. */
  describeCandidate: (candidate: DutyCandidate) => string;
}

export function getGivenName({ displayName }: Membership): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function useDutyText(): DutyText {
  const { t } = useTranslation();
  const { formatDate, formatInstant, formatRelativeDay, formatTime } = useFormatters();
  const currentYear = useToday().slice(0, 4);

  function formatDay(date: string): string {
    return formatDate(date, date.startsWith(currentYear) ? 'shortDate' : 'dateWithYear');
  }

  function formatDateRange({ fromDate, toDate }: DateRange): string {
    return fromDate === toDate
      ? formatDay(fromDate)
      : `${formatDay(fromDate)} – ${formatDay(toDate)}`;
  }

  function describeIssue(issue: AssignmentIssue): string {
    switch (issue.kind) {
      case 'check_expired':
      case 'check_expiring':
        return t(`volunteers.issues.${issue.kind}`, { date: formatDay(issue.expiresOn) });
      case 'unavailable':
        return t('volunteers.issues.unavailable', { dates: formatDateRange(issue.period) });
      case 'overlap':
        return t('volunteers.issues.overlap', { title: issue.otherDuty.title });
      case 'declined':
        return t('volunteers.issues.declined');
    }
  }

  function describeIssues(issues: readonly AssignmentIssue[]): string {
    return issues.map(describeIssue).join('\n');
  }

  function describeCandidate({ issues, lastServedAt }: DutyCandidate): string {
    if (issues.length > 0) {
      return describeIssues(issues);
    }
    return lastServedAt === null
      ? t('volunteers.picker.notServed')
      : t('volunteers.picker.lastServed', { date: formatInstant(lastServedAt, 'shortDate') });
  }

  return {
    formatDateRange,
    formatStart: startsAt => joinDetails(formatRelativeDay(startsAt), formatTime(startsAt)),
    formatEventTitle: duty =>
      joinDetails(duty.eventName, formatInstant(duty.eventStartsAt, 'dateTime')),
    describeIssues,
    describeCandidate,
  };
}
