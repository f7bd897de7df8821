import type { ReactElement } from 'react';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldFrameProps & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({
  label,
  hint,
  errorText,
  isOptional,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} errorText={errorText} isOptional={isOptional}>
      <InputBox label={label} isInvalid={errorText !== undefined} {...inputProps} />
    </FieldFrame>
  );
}
