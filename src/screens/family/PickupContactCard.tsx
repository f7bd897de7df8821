import type { ChildIdentity, PickupContactSummary } from '@kinlatch/domain/entities/family';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/feedback/Badge';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { SPACING } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';
import { ChildAvatar } from './ChildAvatar';
import { ContactAvatar } from './ContactAvatar';
import { useValidityBadge } from './useValidityBadge';

const MAX_AVATAR_COUNT = 3;

interface PickupContactCardProps {
  contact: PickupContactSummary;
  familyChildren: ChildIdentity[];
}

export function PickupContactCard({
  contact,
  familyChildren,
}: PickupContactCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { formatList, formatPhone } = useFormatters();
  const badge = useValidityBadge(contact);
  const { name, relation, phone, memberStatus, participantIds } = contact;
  const collectable = familyChildren.filter(({ id }) => participantIds.includes(id));
  const deliveryText =
    contact.active &&
    memberStatus !== 'suspended' &&
    t(`family.contacts.delivery.${memberStatus ?? 'shared'}`);
  const childNames = formatList(collectable.map(({ firstName }) => firstName));

  return (
    <Touchable
      label={[name, relation, childNames, badge.label].join(', ')}
      onPress={() =>
        navigate('PickupContactEdit', {
          contact,
          childOptions: familyChildren,
          selectedChildIds: participantIds,
        })
      }
    >
      <Card>
        <Row>
          <ContactAvatar contact={contact} size={56} />
          <Stack gap={0} isFlexible>
            <Text variant="heading" maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
              {joinDetails(relation, deliveryText)}
            </Text>
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.3}>
              {formatPhone(phone)}
            </Text>
          </Stack>
          <Icon icon={ChevronRight} color="muted" size={20} />
        </Row>
        <Row gap={8} justify="space-between" isWrapping style={styles.footer}>
          <Row gap={8} style={styles.names}>
            <Row gap={2}>
              {collectable.slice(0, MAX_AVATAR_COUNT).map(child => (
                <ChildAvatar key={child.id} child={child} size={26} />
              ))}
            </Row>
            <Text
              variant="secondary"
              weight="medium"
              maxFontSizeMultiplier={1.5}
              style={styles.names}
            >
              {childNames}
            </Text>
          </Row>
          <Badge {...badge} />
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { paddingTop: SPACING.gap, borderTopWidth: 1, borderColor: colors.border },
  names: { flexShrink: 1, maxWidth: '100%' },
}));
