import type { PickupVerification } from '@kinlatch/domain/contracts/pickup-verification';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

const MAX_PHOTO_SIZE = 168;
const INITIALS_SIZE = 88;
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
  const heightShare = isCompact ? 0.14 : 0.2;
  const photoSize = Math.min(
    MAX_PHOTO_SIZE,
    Math.round(useWindowDimensions().height * heightShare),
  );
  const size = photoId === null ? INITIALS_SIZE : photoSize;
  const validityText =
    validTo &&
    (validTo === today
      ? t('pickup.verify.allowedToday')
      : t('pickup.verify.allowedUntil', { date: formatDate(validTo, 'date') }));

  return (
    <Stack gap={8} align="center" style={styles.card}>
      <View style={[styles.frame, { borderRadius: size * 0.26 + FRAME_WIDTH }]}>
        <Avatar name={name} photoUri={photoUri} size={size} shape="square" />
      </View>
      <Row gap={6}>
        <Icon icon={ShieldCheck} color="success" />
        <Text variant="heading" color="success" maxFontSizeMultiplier={1.5}>
          {t('pickup.verify.authorised')}
        </Text>
      </Row>
      <Stack gap={0}>
        <Text role="heading" variant="display" align="center">
          {name}
        </Text>
        <Text variant="secondary" color="muted" align="center" maxFontSizeMultiplier={1.5}>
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
  frame: { padding: FRAME_WIDTH, backgroundColor: colors.surface },
}));
