import type { FamilyChild } from '@kinlatch/domain/entities/family';
import { getCurrentVisit } from '@kinlatch/domain/rules/passes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/feedback/Badge';
import { Row } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupNameFormatter } from '../../hooks/useGroups';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { ChildAvatar } from './ChildAvatar';
import { useStatusBadge } from './useStatusBadge';

/** A child and their status. A guardian can open the child's profile. `children` are the controls below. */
export function ChildCard({
  child,
  children,
}: {
  child: FamilyChild;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTime } = useFormatters();
  const groupNames = useGroupNameFormatter()(child.groupIds);
  const visit = getCurrentVisit(child);
  const badge = useStatusBadge()(visit);
  const isCheckedIn = visit?.checkedOutAt === null;

  function getSubtitle(): string {
    if (isCheckedIn && visit.checkedInAt !== null) {
      const time = formatTime(visit.checkedInAt);
      return groupNames === '' ? t('common.inAt', { time }) : joinDetails(groupNames, time);
    }
    return visit?.releasedToName
      ? t('family.status.leftWith', { name: visit.releasedToName })
      : groupNames;
  }

  const subtitle = getSubtitle();
  const summary = (
    <Row>
      <ChildAvatar child={child} size={60} isPresent={isCheckedIn} />
      <Row gap={4} justify="space-between" isWrapping isFlexible>
        <View style={styles.text}>
          <Text variant="title" maxFontSizeMultiplier={1.1}>
            {child.firstName}
          </Text>
          {subtitle !== '' && (
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        <Badge {...badge} />
      </Row>
    </Row>
  );

  return (
    <Card>
      {child.isGuardian ? (
        <Touchable
          label={[child.firstName, subtitle, badge.label].filter(Boolean).join(', ')}
          onPress={() => navigate('ParticipantDetail', { participantId: child.id })}
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
