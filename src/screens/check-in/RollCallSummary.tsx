import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';

interface RollCallSummaryProps {
  /** Set while the counts cover one group only. */
  groupName: string | undefined;
  presentCount: number;
  missingCount: number;
  /** Undefined until the first participant is marked. */
  startedAt: number | undefined;
}

export function RollCallSummary({
  groupName,
  presentCount,
  missingCount,
  startedAt,
}: RollCallSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const accountedCount = presentCount - missingCount;
  const isComplete = missingCount === 0;
  const tone = isComplete ? 'success' : 'warning';
  const title = isComplete
    ? t(`checkIn.rollCall.${groupName ? 'groupComplete' : 'complete'}`, { groupName })
    : t(`checkIn.rollCall.${groupName ? 'groupMissing' : 'missing'}`, {
        groupName,
        count: missingCount,
      });
  const progress = t('checkIn.rollCall.progress', { accountedCount, count: presentCount });
  useAnnouncement(title);
  return (
    <Card>
      <Row>
        <IconTile icon={isComplete ? CircleCheck : Users} tone={tone} />
        <Stack gap={0} isFlexible>
          <Text variant="heading" color={tone} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.3}>
            {startedAt === undefined
              ? t('checkIn.rollCall.hint')
              : joinDetails(
                  progress,
                  t('checkIn.rollCall.startedAt', { time: formatTime(startedAt) }),
                )}
          </Text>
        </Stack>
      </Row>
      <ProgressBar
        label={progress}
        total={presentCount}
        segments={[{ value: accountedCount, color: 'successMark' }]}
      />
    </Card>
  );
}
