import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/text/Text';
import { createThemedStyles } from '../../../themes/theme';
import { RADII } from '../../../themes/tokens';

export function PriorityMark({ position }: { position: number }): ReactElement {
  return (
    <View style={useStyles().disc}>
      <Text weight="semibold" maxFontSizeMultiplier={1.3}>
        {position}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.field,
  },
}));
