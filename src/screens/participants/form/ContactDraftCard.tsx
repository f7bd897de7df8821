import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { Row, Stack } from '../../../components/layout/Stack';
import { Card } from '../../../components/lists/Card';
import { Text } from '../../../components/text/Text';
import { useTranslation } from '../../../i18n/use-translation';

interface ContactDraftCardProps {
  title: string;
  onRemove: () => void;
  children: ReactNode;
}

export function ContactDraftCard({
  title,
  onRemove,
  children,
}: ContactDraftCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap={14}>
      <Row>
        <Stack isFlexible>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        </Stack>
        <IconButton
          icon={X}
          label={t('participants.contacts.removeDraft', { title })}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Card>
  );
}
