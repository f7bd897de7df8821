import type { ChildDetails, PlannedRow } from '@kinlatch/domain/entities/roster-import';
import { listAdults } from '@kinlatch/domain/rules/roster-import';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BadgeProps } from '../../components/feedback/Badge';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { Avatar } from '../../components/media/Avatar';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { type Translate, useTranslation } from '../../i18n/use-translation';
import { SIZES, SPACING } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';
import { useParticipantBadges } from '../shared/useParticipantBadges';
import type { RowItem } from './row-items';

interface ImportListRowProps {
  item: RowItem;
  /** Replaces the medical badge. */
  badge?: BadgeProps;
  onPress?: () => void;
}

function listAdditionTexts(t: Translate, additions: ChildDetails): string[] {
  const { groupNames, allergies, hasMedicalFlag, medicalNotes } = additions;
  return [
    ...groupNames,
    allergies.length > 0 && t('imports.review.addsAllergies', { allergies: allergies.join(', ') }),
    allergies.length === 0 && hasMedicalFlag && t('imports.review.addsFlag'),
    medicalNotes !== '' && t('imports.review.addsNotes'),
  ].filter(text => text !== false);
}

export function ImportListRow({ item, badge, onPress }: ImportListRowProps): ReactElement {
  const { rowNumber, name, notices, planned } = item;
  const { t } = useTranslation();
  const { formatDate, formatList } = useFormatters();
  const { getMedicalBadge } = useParticipantBadges();
  const formatNames = (adults: { name: string }[]): string =>
    formatList(adults.map(adult => adult.name));
  const rowText = t('imports.rowNumber', { rowNumber });

  function listDetailLines({ child, match, status }: PlannedRow): (string | false)[] {
    const firstLine = joinDetails(rowText, formatDate(child.birthDate, 'dateWithYear'));
    if (match === null) {
      return [firstLine, joinDetails(...child.groupNames, formatNames(child.guardians))];
    }
    const items = formatList(listAdditionTexts(t, match.additions));
    const names = formatNames(listAdults(match.additions));
    return status === 'partial_match'
      ? [firstLine, t('imports.decision.partialSummary')]
      : [
          firstLine,
          match.rowNumber !== null && t('imports.review.sameAsRow', { rowNumber: match.rowNumber }),
          status === 'new_adults' && t('imports.decision.adultsSummary', { names }),
          items !== '' && t('imports.review.adds', { items }),
        ];
  }

  const lines = planned ? listDetailLines(planned) : [name !== '' && rowText];
  return (
    <>
      <ListRow
        leading={
          planned ? <Avatar name={name} photoUri={null} /> : <IconTile icon={Ban} tone="warning" />
        }
        title={name || rowText}
        subtitle={lines.filter(Boolean).join('\n')}
        badge={badge ?? (planned && getMedicalBadge(planned.child))}
        onPress={onPress}
      />
      {notices.length > 0 && (
        <Stack gap={4} style={styles.notices}>
          {notices.map(({ code, ...parameters }, index) => (
            <Text key={index} variant="secondary" color="warning" maxFontSizeMultiplier={1.5}>
              {t(`imports.notices.${code}`, parameters)}
            </Text>
          ))}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: {
    marginTop: -8,
    paddingLeft: SPACING.card + SIZES.compactButton + SPACING.gap,
    paddingRight: SPACING.card,
    paddingBottom: SPACING.gap,
  },
});
