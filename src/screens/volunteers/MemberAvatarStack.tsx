import type { Membership } from '@kinlatch/domain/entities/membership';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/layout/Stack';
import { createThemedStyles } from '../../themes/theme';
import { RADII } from '../../themes/tokens';
import { MemberAvatar } from '../members/MemberAvatar';

interface MemberAvatarStackProps {
  memberships: readonly Membership[];
  maxCount: number;
  size: number;
}

/** Overlapping avatars, for a card. Decorative: the count or the names appear beside it. */
export function MemberAvatarStack({
  memberships,
  maxCount,
  size,
}: MemberAvatarStackProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={0}>
      {memberships.slice(0, maxCount).map((membership, index) => (
        <View key={membership.id} style={[styles.ring, index > 0 && styles.overlapping]}>
          <MemberAvatar membership={membership} size={size} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { padding: 2, borderRadius: RADII.pill, backgroundColor: colors.surface },
  overlapping: { marginLeft: -6 },
}));
