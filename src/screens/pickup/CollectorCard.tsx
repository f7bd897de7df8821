import type { PickupVerification } from '@kinlatch/domain/contracts/pickup-verification';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../../components/layout/Stack';
import { Avatar } from '../../components/media/Avatar';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';
import { useIsShortWindow } from './useIsShortWindow';

const PHOTO_SIZE = 168;
const COMPACT_PHOTO_SIZE = 112;
const FRAME_WIDTH = 4;

interface CollectorCardProps {
  collector: PickupVerification['collector'];
  photoUri: string | null;
  /** Leaves room for a notice or a third participant. */
  isCompact: boolean;
}

export function CollectorCard({
  collector,
  photoUri,
  isCompact,
}: CollectorCardProps): ReactElement {
  const { name, relation, photoId, validTo } = collector;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isHorizontal = useIsShortWindow();
  const align = isHorizontal ? undefined : 'center';
  const size = isCompact || isHorizontal || photoId === null ? COMPACT_PHOTO_SIZE : PHOTO_SIZE;
  const validityText =
    validTo &&
    (validTo === today
      ? t('pickup.verify.allowedToday')
      : t('pickup.verify.allowedUntil', { date: formatDate(validTo, 'date') }));

  return (
    <Stack gap={10} align="center" style={[styles.card, isHorizontal && styles.horizontal]}>
      <View style={[styles.frame, { borderRadius: size * 0.26 + FRAME_WIDTH }]}>
        <Avatar name={name} photoUri={photoUri} size={size} shape="square" />
      </View>
      <Stack gap={2} align={align} isFlexible={isHorizontal}>
        <Row gap={4} isWrapping>
          <Icon icon={ShieldCheck} color="success" size={19} />
          <Text variant="heading" color="success" maxFontSizeMultiplier={1.3}>
            {t('pickup.verify.authorised')}
          </Text>
        </Row>
        <Text role="heading" variant={isHorizontal ? 'title' : 'display'} align={align}>
          {name}
        </Text>
        <Text variant="secondary" color="muted" align={align} maxFontSizeMultiplier={1.3}>
          {joinDetails(relation, validityText)}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gutter,
    borderRadius: RADII.card,
    backgroundColor: colors.successTint,
  },
  horizontal: { flexDirection: 'row', paddingHorizontal: 10, paddingVertical: 10 },
  frame: { padding: FRAME_WIDTH, backgroundColor: colors.surface },
}));
