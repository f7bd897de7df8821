import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { getDutyCoverage } from '@kinlatch/domain/rules/duties';
import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { type Translate, useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';

/** "3 confirmed · 1 waiting · 2 to fill". */
export function describeCoverage(t: Translate, duties: readonly Duty[]): string {
  const { confirmedCount, waitingCount, openCount } = getDutyCoverage(duties);
  const summary = joinDetails(
    confirmedCount > 0 && t('volunteers.coverage.confirmed', { count: confirmedCount }),
    waitingCount > 0 && t('volunteers.coverage.waiting', { count: waitingCount }),
    openCount > 0 && t('volunteers.coverage.open', { count: openCount }),
  );
  return summary || t('volunteers.coverage.none');
}

export function CoverageBar({ duties }: { duties: readonly Duty[] }): ReactElement {
  const { t } = useTranslation();
  const { confirmedCount, waitingCount, openCount } = getDutyCoverage(duties);
  const summary = describeCoverage(t, duties);
  return (
    <Stack gap={10}>
      <ProgressBar
        label={summary}
        total={confirmedCount + waitingCount + openCount}
        segments={[
          { value: confirmedCount, color: 'successMark' },
          { value: waitingCount, color: 'warningMark' },
        ]}
      />
      <Text
        aria-hidden
        variant="secondary"
        color="muted"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {summary}
      </Text>
    </Stack>
  );
}
