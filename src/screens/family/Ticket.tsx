import type { QrPayload } from '@kinlatch/domain/rules/qr-payload';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row, Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { useSession } from '../../hooks/useSession';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';
import { OrganisationLogo } from '../shared/OrganisationLogo';
import { PersonAvatar } from '../shared/PersonAvatar';
import { PayloadQrCode } from './PayloadQrCode';

const MAX_QR_SIZE = 272;
/** Keeps the PIN on a short screen without scrolling. */
const MAX_QR_HEIGHT_FRACTION = 0.34;
const NOTCH_SIZE = 24;
const DASH_COUNT = 28;

interface TicketProps {
  holderName: string;
  holderPhotoId: string | null;
  eventName?: string;
  /** Null leaves the QR code out. */
  payload: QrPayload | null;
  /** Below the QR code. */
  children: ReactNode;
  /** Below the perforation. */
  stub: ReactNode;
}

export function Ticket({
  holderName,
  holderPhotoId,
  eventName,
  payload,
  children,
  stub,
}: TicketProps): ReactElement {
  const styles = useStyles();
  const { organisation } = useSession();
  const { width, height } = useWindowDimensions();
  const qrSize = Math.floor(
    Math.min(MAX_QR_SIZE, width - 2 * SPACING.gutter, height * MAX_QR_HEIGHT_FRACTION),
  );

  return (
    <View style={styles.ticket}>
      <ListRow
        leading={<PersonAvatar name={holderName} photoId={holderPhotoId} size={48} />}
        title={holderName}
        subtitle={joinDetails(organisation.name, eventName)}
        trailing={<OrganisationLogo organisation={organisation} size={36} />}
      />
      {payload && (
        <Stack align="center">
          <PayloadQrCode payload={payload} size={qrSize} />
        </Stack>
      )}
      <View style={styles.body}>{children}</View>
      <Row aria-hidden gap={5} style={styles.perforation}>
        <View style={styles.notch} />
        {Array.from({ length: DASH_COUNT }, (_, index) => (
          <View key={index} style={styles.dash} />
        ))}
        <View style={styles.notch} />
      </Row>
      {stub}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ticket: { paddingVertical: 8, borderRadius: RADII.sheet, backgroundColor: colors.surface },
  body: { paddingHorizontal: SPACING.card, paddingBottom: 8 },
  perforation: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  dash: { flex: 1, height: 2, backgroundColor: colors.border },
}));
