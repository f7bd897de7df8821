import type { RestrictionSummary } from '@kinlatch/domain/contracts/pickup-verification';
import { groupByKey } from '@kinlatch/domain/lists';
import type { ReactElement } from 'react';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { PersonAvatar } from '../shared/PersonAvatar';

interface RestrictionNoticeProps {
  participants: readonly { firstName: string; restrictions: RestrictionSummary[] }[];
}

/** One notice for each restricted person. It gives no reason, since a family may be reading along. */
export function RestrictionNotice({ participants }: RestrictionNoticeProps): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatList } = useFormatters();
  const entries = participants.flatMap(({ firstName, restrictions }) =>
    restrictions.map(restriction => ({ ...restriction, firstName })),
  );

  return [...groupByKey(entries, ({ name }) => name)].map(([name, ownEntries]) => (
    <Row key={name} style={styles.notice}>
      <PersonAvatar
        name={name}
        photoId={ownEntries.find(({ photoId }) => photoId !== null)?.photoId ?? null}
        size={52}
        shape="square"
      />
      <Stack gap={0} isFlexible>
        <Text weight="semibold" color="warning" maxFontSizeMultiplier={1.5}>
          {t('pickup.restrictions.noticeTitle')}
        </Text>
        <Text variant="secondary" color="warning" maxFontSizeMultiplier={1.5}>
          {t('pickup.restrictions.notice', {
            name,
            names: formatList(ownEntries.map(({ firstName }) => firstName)),
          })}
        </Text>
      </Stack>
    </Row>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { padding: SPACING.gap, borderRadius: RADII.banner, backgroundColor: colors.warningTint },
}));
