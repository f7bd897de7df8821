import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../themes/theme';
import { ListRow, type ListRowProps } from '../lists/ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={isOn}
          onValueChange={onChange}
          disabled={row.isDisabled}
          trackColor={{ true: colors.primary, false: colors.outline }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
