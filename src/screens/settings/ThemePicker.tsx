import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/use-translation';
import { THEME_KEY, type ThemePreference } from '../../services/storage/device-keys';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { ThemeThumbnail } from './ThemeThumbnail';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedPreference, setPreference] = useStoredValue(THEME_KEY);

  return (
    <Row
      role="radiogroup"
      aria-label={t('settings.theme.title')}
      gap={8}
      align="flex-start"
      justify="center"
      style={styles.picker}
    >
      {THEME_PREFERENCES.map(preference => {
        const isSelected = preference === selectedPreference;
        const label = t(`settings.theme.${preference}`);
        return (
          <Touchable
            key={preference}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => setPreference(preference)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.thumbnail}>
                <ThemeThumbnail preference={preference} />
              </View>
              {isSelected && (
                <View style={styles.mark}>
                  <Icon icon={Check} color="onPrimary" size={13} strokeWidth={3} />
                </View>
              )}
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color={isSelected ? 'primary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { paddingHorizontal: SPACING.gap, paddingVertical: 14 },
  option: { flex: 1, maxWidth: 140, gap: 4 },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.banner, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.primary },
  thumbnail: {
    aspectRatio: 96 / 68,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.banner - 4,
    borderColor: colors.border,
  },
  mark: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
