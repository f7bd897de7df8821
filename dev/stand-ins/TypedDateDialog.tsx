import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { Button } from '../../src/components/buttons/Button';
import { TextField } from '../../src/components/inputs/TextField';
import { Sheet } from '../../src/components/sheets/Sheet';
import type { DatePickerDialogProps } from '../../src/services/device/picker-services';

const VALUE_SCHEMAS = { date: z.iso.date(), time: z.iso.time({ precision: -1 }) };

/** Stands in for the system date picker with a text field. */
export function TypedDateDialog({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DatePickerDialogProps): ReactElement {
  const [text, setText] = useState(value);
  const isValid = VALUE_SCHEMAS[mode].safeParse(text).success;
  return (
    <Sheet
      title={title}
      subtitle="A phone shows its own picker here."
      onClose={onCancel}
      footer={<Button label="Set" isDisabled={!isValid} onPress={() => onConfirm(text)} />}
    >
      <TextField
        label="Picker value"
        hint={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm, 24-hour'}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
