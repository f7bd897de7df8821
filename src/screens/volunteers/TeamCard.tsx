import type { Team } from '@kinlatch/domain/entities/volunteers';
import { isPresent } from '@kinlatch/domain/lists';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/buttons/Touchable';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { type Translate, useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { MemberAvatarStack } from './MemberAvatarStack';
import { getGivenName } from './useDutyText';
import type { StaffLookup } from './useStaffLookup';

interface TeamCardProps {
  team: Team;
  findStaff: StaffLookup;
  onPress: () => void;
}

/** "5 people · Led by Sam". */
export function describeTeam(t: Translate, team: Team, findStaff: StaffLookup): string {
  const lead = findStaff(team.leadUserId);
  return joinDetails(
    t('volunteers.teams.memberCount', { count: team.memberUserIds.length }),
    lead && t('volunteers.teams.ledBy', { name: getGivenName(lead) }),
  );
}

export function TeamCard({ team, findStaff, onPress }: TeamCardProps): ReactElement {
  const { t } = useTranslation();
  const description = describeTeam(t, team, findStaff);
  const members = team.memberUserIds.map(findStaff).filter(isPresent);
  return (
    <Touchable label={`${team.name}, ${description}`} onPress={onPress}>
      <Card>
        <Row>
          <Stack gap={0} isFlexible>
            <Text variant="heading" maxFontSizeMultiplier={1.5}>
              {team.name}
            </Text>
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
              {description}
            </Text>
          </Stack>
          <Icon icon={ChevronRight} color="muted" size={20} />
        </Row>
        {members.length > 0 && <MemberAvatarStack memberships={members} maxCount={6} size={40} />}
      </Card>
    </Touchable>
  );
}
