import { getNotificationText, type UserNotification } from '@kinlatch/domain/entities/notification';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Row, Stack } from '../../components/layout/Stack';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';
import { getNotificationAppearance } from './notification-appearance';

const MAX_TEXT_SCALE = 1.5;

interface NotificationRowProps {
  notification: UserNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const { title, body } = getNotificationText(notification, language);
  const isUnread = notification.readAt === null;
  const time = useFormatters().formatTime(notification.sentAt);
  const details = joinDetails(time, notification.sender?.name);
  const label = [isUnread && t('inbox.unreadMark'), title, body, details];

  return (
    <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress}>
      <Row align="flex-start" style={styles.row}>
        <IconTile {...getNotificationAppearance(notification)} />
        <Stack gap={2} isFlexible>
          <Text weight={isUnread ? 'bold' : 'medium'} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {title}
          </Text>
          <Text
            variant="secondary"
            color={isUnread ? 'text' : 'muted'}
            // Only an announcement has a screen that shows the rest of its text.
            numberOfLines={notification.refType === 'announcement' ? 2 : undefined}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {body}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {details}
          </Text>
        </Stack>
        {isUnread && <View style={styles.unreadMark} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.card, paddingVertical: 14 },
  unreadMark: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
