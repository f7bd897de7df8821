import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Chip } from '../../components/inputs/Chip';
import { type Option, OptionSheet } from '../../components/sheets/OptionSheet';

interface MemberFilterChipProps<Value> {
  title: string;
  /** The option whose value is null switches the filter off. */
  options: readonly Option<Value | null>[];
  value: Value | null;
  onChange: (value: NoInfer<Value> | null) => void;
}

export function MemberFilterChip<Value extends string>({
  title,
  options,
  value,
  onChange,
}: MemberFilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        trailingIcon={ChevronDown}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
