import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { RADII } from '../../themes/tokens';
import { Icon } from '../media/Icon';

export function SelectionMark({
  isSelected,
  isDisabled,
}: {
  isSelected: boolean;
  isDisabled?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected, isDisabled && styles.disabled]}>
      {isSelected && <Icon icon={Check} color="onPrimary" size={17} strokeWidth={2.5} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
}));
