import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { type Option, OptionSheet } from '../../components/sheets/OptionSheet';
import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../themes/theme';

export interface OptionRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** A setting that shows its current option and opens a sheet of the others. */
export function OptionRow<Value extends string | number>({
  icon,
  title,
  options,
  value,
  onChange,
  isBusy,
  isDisabled,
}: OptionRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} size={36} />}
        title={title}
        subtitle={options.find(option => option.value === value)?.label ?? String(value)}
        trailing={
          isBusy && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        }
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={selected => selected !== value && onChange(selected)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
