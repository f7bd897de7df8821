import type { Participant } from '@kinlatch/domain/entities/participant';
import type { OverrideRequest } from '@kinlatch/domain/entities/pickup';
import type { Collector } from '@kinlatch/domain/rules/collectors';
import { isSameName } from '@kinlatch/domain/text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/feedback/Badge';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { ParticipantHeading } from './ParticipantHeading';

interface RequestSummaryProps {
  request: OverrideRequest;
  participant: Participant;
  authorisedCollectors: readonly Collector[];
}

export function RequestSummary({
  request,
  participant,
  authorisedCollectors,
}: RequestSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const isOnRecord = authorisedCollectors.some(({ name }) =>
    isSameName(name, request.collectorName),
  );
  return (
    <Card>
      <ParticipantHeading
        participant={participant}
        subtitle={t('pickup.review.requestedBy', {
          staffName: request.requestedByName,
          time: formatTime(request.requestedAt),
        })}
      />
      <View style={styles.divider} />
      <Stack gap={2}>
        <Text variant="caption" color="muted">
          {t('pickup.override.collectorName')}
        </Text>
        <Row gap={8} justify="space-between" isWrapping>
          <Text variant="heading" maxFontSizeMultiplier={1.5}>
            {request.collectorName}
          </Text>
          {isOnRecord ? (
            <Badge tone="success" icon={ShieldCheck} label={t('pickup.review.onList')} />
          ) : (
            <Badge tone="warning" icon={TriangleAlert} label={t('pickup.review.notOnList')} />
          )}
        </Row>
      </Stack>
      <Stack gap={2}>
        <Text variant="caption" color="muted">
          {t('pickup.override.reason')}
        </Text>
        <Text>{request.reason}</Text>
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
