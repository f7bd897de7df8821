import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import type { ReactElement } from 'react';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { PersonAvatar } from '../shared/PersonAvatar';

interface ParticipantHeadingProps {
  participant: Participant;
  subtitle: string;
}

export function ParticipantHeading({
  participant,
  subtitle,
}: ParticipantHeadingProps): ReactElement {
  const name = getFullName(participant);
  return (
    <Row gap={14}>
      <PersonAvatar name={name} photoId={participant.photoId} size={72} />
      <Stack gap={2} isFlexible>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}
