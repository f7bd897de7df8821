import { memo, type ReactElement } from 'react';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { InboxButton } from '../inbox/InboxButton';
import { ProfileButton } from '../shared/ProfileButton';

export const HomeTitleBar = memo(function HomeTitleBar(): ReactElement {
  const { organisation } = useSession();
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <Row>
      <ProfileButton />
      <Stack gap={0} isFlexible>
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {organisation.name}
        </Text>
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.2}>
          {formatDate(today, 'weekdayDate')}
        </Text>
      </Stack>
      <InboxButton />
    </Row>
  );
});
