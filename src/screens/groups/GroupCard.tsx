import type { Group } from '@kinlatch/domain/entities/participant';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Stack } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { type TextKey, useTranslation } from '../../i18n/use-translation';
import { SPACING } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';
import type { GroupCount } from './useGroupCounts';

function getAgeRangeKey({ ageMin, ageMax }: Group): TextKey {
  if (ageMin === null) {
    return ageMax === null ? 'groups.ages.any' : 'groups.ages.upTo';
  }
  if (ageMax === null) {
    return 'groups.ages.from';
  }
  return ageMin === ageMax ? 'groups.ages.exact' : 'groups.ages.range';
}

interface GroupCardProps extends Partial<GroupCount> {
  group: Group;
  onPress: () => void;
}

export function GroupCard({
  group,
  memberCount = 0,
  presentCount = 0,
  onPress,
}: GroupCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, ageMin, ageMax, capacity } = group;
  const isFull = capacity !== null && presentCount >= capacity;
  const occupancy = t('groups.occupancy', { presentCount, capacity });

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Shapes} />}
        title={name}
        subtitle={joinDetails(
          t(getAgeRangeKey(group), { ageMin, ageMax }),
          t('participants.list.childCount', { count: memberCount }),
        )}
        badge={isFull ? { tone: 'warning', label: t('groups.full') } : undefined}
        onPress={onPress}
      />
      {capacity !== null && (
        <Stack gap={8} style={styles.occupancy}>
          <ProgressBar
            label={occupancy}
            total={capacity}
            segments={[{ value: presentCount, color: isFull ? 'warningMark' : 'successMark' }]}
          />
          <Text aria-hidden variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
            {occupancy}
          </Text>
        </Stack>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  occupancy: { padding: SPACING.card, paddingBottom: SPACING.gap },
});
