import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Row, Stack } from '../../components/layout/Stack';
import { RADII, SPACING } from '../../themes/tokens';

export function TicketSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row>
        <SkeletonBlock width={48} height={48} />
        <SkeletonBlock width="50%" height={16} />
      </Row>
      <Stack gap={20} align="center" style={styles.code}>
        <SkeletonBlock width={216} height={216} radius={RADII.field} />
        <SkeletonBlock width={180} height={40} />
      </Stack>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ code: { paddingVertical: SPACING.gutter } });
