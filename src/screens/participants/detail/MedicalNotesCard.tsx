import type { Participant } from '@kinlatch/domain/entities/participant';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TextLink } from '../../../components/buttons/TextLink';
import { Stack } from '../../../components/layout/Stack';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Icon } from '../../../components/media/Icon';
import { Text } from '../../../components/text/Text';
import { useAction } from '../../../hooks/useAction';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useTranslation } from '../../../i18n/use-translation';
import { useTheme } from '../../../themes/theme';
import { SPACING } from '../../../themes/tokens';
import { ErrorBanner } from '../../shared/ErrorBanner';

interface MedicalNotesCardProps {
  participant: Participant;
  canRead: boolean;
}

/** Notes are fetched on each request, never stored, and hidden when the app leaves the foreground. */
export function MedicalNotesCard({ participant, canRead }: MedicalNotesCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getMedicalNotes = useAction('getMedicalNotes');
  const isAppActive = useIsAppActive();
  const [notes, setNotes] = useState<string | null>(null);
  const isShown = notes !== null;

  useEffect(() => setNotes(null), [isAppActive, participant.medicalRevision]);

  async function showNotes(): Promise<void> {
    const result = await getMedicalNotes.run({ participantId: participant.id });
    if (result.isSuccess) {
      setNotes(result.output.medicalNotes);
    }
  }

  const toggleControl = getMedicalNotes.isRunning ? (
    <ActivityIndicator aria-busy aria-label={t('common.loading')} color={colors.primary} />
  ) : (
    <TextLink
      label={t(isShown ? 'participants.notes.hide' : 'participants.notes.show')}
      onPress={isShown ? () => setNotes(null) : showNotes}
    />
  );

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Icon icon={isShown ? LockOpen : Lock} />}
          title={t('participants.notes.title')}
          subtitle={t('participants.notes.audience')}
          trailing={canRead && toggleControl}
        />
        {isShown && (
          <Stack gap={8} style={styles.notes}>
            <Text selectable aria-live="polite">
              {notes}
            </Text>
            <Text variant="caption" color="muted">
              {t('participants.notes.audited')}
            </Text>
          </Stack>
        )}
      </ListGroup>
      <ErrorBanner error={getMedicalNotes.error} onRetry={showNotes} />
    </>
  );
}

const styles = StyleSheet.create({ notes: { padding: SPACING.card } });
