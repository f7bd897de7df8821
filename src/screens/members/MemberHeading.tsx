import type { Membership } from '@kinlatch/domain/entities/membership';
import type { ReactElement } from 'react';
import { Badge } from '../../components/feedback/Badge';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { getMemberBadge } from './member-badge';
import { MemberAvatar } from './MemberAvatar';

/** A longer name uses smaller type, so that its words fit beside the avatar. */
const MAX_TITLE_LENGTH = 20;

export function MemberHeading({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { displayName, role, status, invitedAt, acceptedAt } = membership;
  const date = formatInstant(acceptedAt ?? invitedAt, 'dateWithYear');
  const badge = getMemberBadge(t, membership);
  return (
    <Row gap={16}>
      <MemberAvatar membership={membership} size={88} />
      <Stack gap={6} isFlexible>
        <Stack gap={0}>
          <Text
            role="heading"
            variant={displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.3}
          >
            {displayName}
          </Text>
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
            {t(status === 'invited' ? 'members.detail.invited' : 'members.detail.joined', { date })}
          </Text>
        </Stack>
        <Row gap={6} isWrapping>
          <Badge tone="primary" label={t(`common.roles.${role}`)} />
          {badge && <Badge {...badge} />}
        </Row>
      </Stack>
    </Row>
  );
}
