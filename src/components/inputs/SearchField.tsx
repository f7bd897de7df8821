import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../media/Icon';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      {...props}
      label={t('common.search')}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      maxFontSizeMultiplier={1.5}
      leading={<Icon icon={Search} color="muted" size={20} />}
      trailing={
        props.value !== '' && (
          <Touchable
            label={t('common.clearSearch')}
            hitSlop={14}
            onPress={() => props.onChangeText('')}
          >
            <Icon icon={X} size={20} />
          </Touchable>
        )
      }
    />
  );
}
