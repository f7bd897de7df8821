import { type ReactElement, useState } from 'react';
import { Chip } from '../../components/inputs/Chip';
import { type Option, OptionSheet } from '../../components/sheets/OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  options: readonly Option<Value | null>[];
  /** Null means that the filter is off. */
  value: Value | null;
  onChange: (value: NoInfer<Value> | null) => void;
  /** Replaces the label of the selected option. */
  valueLabel?: string;
  onOpen?: () => void;
}

/** A chip that shows a filter's value and opens its options. */
export function FilterChip<Value extends string>({
  title,
  options,
  value,
  onChange,
  valueLabel,
  onOpen,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = valueLabel ?? options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        isSelected={value !== null}
        onPress={() => {
          setIsOpen(true);
          onOpen?.();
        }}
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
