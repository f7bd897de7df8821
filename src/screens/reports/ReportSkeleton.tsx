import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';

const BAR_HEIGHTS = [84, 100, 92, 108, 114, 76, 102, 120];

export function ReportSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width={72} height={28} radius={8} />
        <SkeletonBlock width={132} height={12} />
        <Row gap={0} align="flex-end" justify="space-around">
          {BAR_HEIGHTS.map(height => (
            <SkeletonBlock key={height} width="9%" height={height} radius={8} />
          ))}
        </Row>
        <SkeletonBlock height={12} />
      </Card>
      <Card>
        <Row>
          {[0, 1, 2].map(index => (
            <Stack key={index} gap={8} isFlexible>
              <SkeletonBlock width={48} height={28} radius={8} />
              <SkeletonBlock width="80%" height={12} />
            </Stack>
          ))}
        </Row>
      </Card>
    </Skeleton>
  );
}
