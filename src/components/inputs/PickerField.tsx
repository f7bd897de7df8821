import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/use-translation';
import { Touchable } from '../buttons/Touchable';
import { ScrollToViewContext } from '../layout/ScrollContent';
import { Icon } from '../media/Icon';
import { Text } from '../text/Text';
import { useFieldStyles } from './field-styles';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface PickerFieldProps extends FieldFrameProps {
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
  onClear?: () => void;
  /** `focus` scrolls the field into view. react-hook-form calls it on the first invalid field. */
  ref?: Ref<{ focus: () => void }>;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder,
  icon = ChevronDown,
  onPress,
  onClear,
  ref,
  ...frame
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const container = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(container.current) }));
  const text = valueText ?? placeholder ?? t('common.choose');
  const isClearable = onClear !== undefined && valueText !== null;

  return (
    <View ref={container} collapsable={false}>
      <FieldFrame {...frame}>
        <View style={[fieldStyles.box, frame.errorText !== undefined && fieldStyles.invalid]}>
          <Touchable
            label={`${frame.label}, ${text}`}
            style={styles.button}
            onPress={() => {
              Keyboard.dismiss();
              onPress();
            }}
          >
            <Text color={valueText === null ? 'muted' : 'text'} style={fieldStyles.value}>
              {text}
            </Text>
            {!isClearable && <Icon icon={icon} color="muted" size={20} />}
          </Touchable>
          {isClearable && (
            <Touchable
              label={t('common.clearField', { label: frame.label })}
              hitSlop={14}
              onPress={onClear}
            >
              <Icon icon={X} size={20} />
            </Touchable>
          )}
        </View>
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
