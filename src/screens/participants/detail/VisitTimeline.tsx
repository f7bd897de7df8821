import type { Visit } from '@kinlatch/domain/entities/attendance';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTranslation } from '../../../i18n/use-translation';
import { createThemedStyles } from '../../../themes/theme';
import { RADII } from '../../../themes/tokens';

/** When one visit began and ended, and who was involved. */
export function VisitTimeline({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const { checkedInAt, checkedInByName, checkedOutAt, releaseMethod, overrideReason } = visit;

  return (
    <>
      {checkedInAt !== null && checkedInByName !== null && (
        <Row gap={10} align="flex-start">
          <View style={[styles.dot, styles.checkIn]} />
          <Text variant="secondary" style={styles.text}>
            <Text variant="secondary" weight="semibold">{`${formatTime(checkedInAt)}  `}</Text>
            {t('participants.history.checkedInBy', { name: checkedInByName })}
          </Text>
        </Row>
      )}
      {checkedOutAt !== null && (
        <Row gap={10} align="flex-start">
          <View style={[styles.dot, styles.release]} />
          <Stack gap={0} isFlexible>
            <Text variant="secondary">
              <Text variant="secondary" weight="semibold">{`${formatTime(checkedOutAt)}  `}</Text>
              {t('participants.history.collectedBy', { name: visit.releasedToName })}
            </Text>
            {releaseMethod !== null && (
              <Text variant="secondary" color={overrideReason === null ? 'muted' : 'warning'}>
                {t(`participants.history.release.${releaseMethod}`, {
                  name: visit.releasedByName,
                  reason: overrideReason,
                })}
              </Text>
            )}
          </Stack>
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: RADII.pill },
  checkIn: { backgroundColor: colors.successMark },
  release: { backgroundColor: colors.infoMark },
  text: { flex: 1 },
}));
