import type { AuditEntry } from '@kinlatch/domain/entities/audit-entry';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Row, Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { SPACING } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';
import { getContextText, getSentenceParts } from './audit-sentence';
import { AuditIcon } from './AuditIcon';
import { AuditSentence } from './AuditSentence';

export function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formatters = useFormatters();
  const details = joinDetails(
    formatters.formatTime(entry.at),
    getContextText(t, entry, formatters),
  );
  return (
    <Touchable
      label={`${getSentenceParts(t, entry).join('')}, ${details}`}
      onPress={() => navigate('AuditEntry', { entry })}
    >
      <Row style={styles.row}>
        <AuditIcon entry={entry} size={40} />
        <Stack gap={2} isFlexible>
          <AuditSentence entry={entry} variant="secondary" />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
            {details}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="muted" size={20} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
});
