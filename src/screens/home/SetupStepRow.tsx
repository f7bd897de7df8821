import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { SelectionMark } from '../../components/inputs/SelectionMark';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { SPACING } from '../../themes/tokens';

interface SetupStepRowProps {
  title: string;
  isDone: boolean;
  onPress: () => void;
}

export function SetupStepRow({ title, isDone, onPress }: SetupStepRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      label={isDone ? t('home.setup.done', { title }) : title}
      onPress={onPress}
      style={styles.row}
    >
      <SelectionMark isSelected={isDone} />
      <Text
        weight={isDone ? 'regular' : 'semibold'}
        color={isDone ? 'muted' : 'text'}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      {!isDone && <Icon icon={ChevronRight} color="muted" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  title: { flex: 1 },
});
