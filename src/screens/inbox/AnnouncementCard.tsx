import { getNotificationText, type UserNotification } from '@kinlatch/domain/entities/notification';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Badge } from '../../components/feedback/Badge';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { usePhoneLinks } from '../../hooks/usePhoneLinks';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { OrganisationLogo } from '../shared/OrganisationLogo';

export function AnnouncementCard({
  notification,
}: {
  notification: UserNotification;
}): ReactElement {
  const { t, language } = useTranslation();
  const { organisation } = useSession();
  const { formatRelativeDay, formatTime } = useFormatters();
  const { startCall, composeText } = usePhoneLinks();
  const { title, body } = getNotificationText(notification, language);
  const { sender, sentAt, isUrgent } = notification;
  const { name, phone } = sender ?? { name: organisation.name, phone: null };

  return (
    <Card gap={16}>
      <Row>
        <OrganisationLogo organisation={organisation} />
        <Stack gap={0} isFlexible>
          <Text weight="semibold">{name}</Text>
          <Text variant="secondary" color="muted">
            {joinDetails(formatRelativeDay(sentAt), formatTime(sentAt))}
          </Text>
        </Stack>
      </Row>
      <Stack gap={8}>
        {isUrgent && (
          <Row>
            <Badge tone="danger" icon={TriangleAlert} label={t('inbox.announcement.urgent')} />
          </Row>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text selectable>{body}</Text>
      </Stack>
      {phone !== null && (
        <Row isWrapping>
          <Button
            label={t('inbox.announcement.call')}
            accessibilityLabel={t('common.callPerson', { name })}
            icon={Phone}
            variant="tinted"
            isFlexible
            onPress={() => startCall(phone)}
          />
          <Button
            label={t('inbox.announcement.text')}
            accessibilityLabel={t('common.textPerson', { name })}
            icon={MessageSquare}
            variant="tinted"
            isFlexible
            onPress={() => composeText(phone, '')}
          />
        </Row>
      )}
    </Card>
  );
}
