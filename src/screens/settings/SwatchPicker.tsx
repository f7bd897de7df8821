import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { Row } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { BRAND_SWATCHES } from '../../themes/brand-swatches';
import { createThemedStyles } from '../../themes/theme';
import { RADII } from '../../themes/tokens';

interface SwatchPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function SwatchPicker({ value, onChange }: SwatchPickerProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const label = t('settings.branding.colour');
  return (
    <FieldFrame label={label}>
      <Row role="radiogroup" aria-label={label} gap={0} isWrapping>
        {BRAND_SWATCHES.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`settings.branding.swatches.${name}`)}
            aria-checked={color === value}
            onPress={() => {
              haptics.playFeedback('selection');
              onChange(color);
            }}
            style={styles.cell}
          >
            <View style={[styles.ring, color === value && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Icon icon={Check} color="white" size={20} strokeWidth={3} />}
              </View>
            </View>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { width: '20%', alignItems: 'center', paddingVertical: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.text },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
}));
