import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/media/Icon';
import { createThemedStyles } from '../../themes/theme';

/** Stands in for the avatar of a duty that has no assignee. */
export function OpenDutyMark(): ReactElement {
  return (
    <View style={useStyles().ring}>
      <Icon icon={Plus} size={20} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
