import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { isPresent } from '@kinlatch/domain/lists';
import { listUserIds } from '@kinlatch/domain/rules/collectors';
import { isDutyPending } from '@kinlatch/domain/rules/duties';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/feedback/Badge';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { DateTile } from '../events/DateTile';
import { getDutyBadge } from './duty-badges';
import { useColleagueDuties } from './duty-queries';
import { MemberAvatarStack } from './MemberAvatarStack';
import { OwnDutyButtons } from './OwnDutyButtons';
import { getGivenName, useDutyText } from './useDutyText';
import type { StaffLookup } from './useStaffLookup';

const MAX_NAMED_COLLEAGUES = 2;

interface OwnDutyCardProps {
  duty: Duty;
  findStaff: StaffLookup;
}

export function OwnDutyCard({ duty, findStaff }: OwnDutyCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatList } = useFormatters();
  const { formatStart } = useDutyText();
  const colleagueIds = listUserIds(useColleagueDuties(duty).data ?? []);
  const colleagues = colleagueIds.map(findStaff).filter(isPresent);
  const names = colleagues.slice(0, MAX_NAMED_COLLEAGUES).map(getGivenName);
  if (colleagues.length > names.length) {
    names.push(t('volunteers.mine.others', { count: colleagues.length - names.length }));
  }
  const badge = getDutyBadge(t, duty);
  const start = formatStart(duty.eventStartsAt);

  return (
    <Card>
      <Touchable
        label={[duty.title, duty.eventName, start, badge.label].join(', ')}
        onPress={() => navigate('DutyDetail', { dutyId: duty.id })}
      >
        <Stack>
          <Row>
            <DateTile
              isLarge
              instant={duty.eventStartsAt}
              tone={isDutyPending(duty) ? 'primary' : 'neutral'}
            />
            <Stack gap={2} isFlexible>
              <Row gap={4} justify="space-between" isWrapping>
                <Text variant="heading" maxFontSizeMultiplier={1.5} style={styles.text}>
                  {duty.title}
                </Text>
                <Badge {...badge} />
              </Row>
              <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
                {`${duty.eventName}\n${start}`}
              </Text>
            </Stack>
          </Row>
          {colleagues.length > 0 && isDutyPending(duty) && (
            <Row gap={8}>
              <MemberAvatarStack memberships={colleagues} maxCount={3} size={28} />
              <Text
                variant="secondary"
                color="muted"
                maxFontSizeMultiplier={1.5}
                style={styles.text}
              >
                {t('volunteers.mine.servingWith', { names: formatList(names) })}
              </Text>
            </Row>
          )}
        </Stack>
      </Touchable>
      {isDutyPending(duty) && <OwnDutyButtons key={duty.id} duty={duty} isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
