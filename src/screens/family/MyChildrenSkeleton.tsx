import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { RADII } from '../../themes/tokens';

const NAME_WIDTHS = ['45%', '60%'] as const;

export function MyChildrenSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={118} radius={RADII.card} />
      {NAME_WIDTHS.map(nameWidth => (
        <Card key={nameWidth}>
          <Row>
            <SkeletonBlock width={60} height={60} />
            <Stack gap={8} isFlexible>
              <SkeletonBlock width={nameWidth} height={18} />
              <SkeletonBlock width="75%" height={12} />
            </Stack>
            <SkeletonBlock width={76} height={24} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
