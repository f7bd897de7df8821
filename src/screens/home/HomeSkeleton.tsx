import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Row } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { RADII, SIZES } from '../../themes/tokens';

export function HomeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={80} height={18} />
      <Card>
        <SkeletonBlock width="45%" height={16} />
        <SkeletonBlock width="65%" height={12} />
        <Row justify="space-between">
          <SkeletonBlock width="28%" height={52} radius={RADII.field} />
          <SkeletonBlock width="28%" height={52} radius={RADII.field} />
          <SkeletonBlock width="28%" height={52} radius={RADII.field} />
        </Row>
        <SkeletonBlock height={8} />
        <SkeletonBlock height={SIZES.compactButton} />
      </Card>
      <Card>
        <SkeletonBlock width="40%" height={16} />
        <SkeletonBlock width="60%" height={12} />
      </Card>
    </Skeleton>
  );
}
