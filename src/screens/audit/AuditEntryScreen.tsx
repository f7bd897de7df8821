import { type AuditEntry, SYSTEM_USER_ID } from '@kinlatch/domain/entities/audit-entry';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/lists/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { type Translate, useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { getContextText } from './audit-sentence';
import { formatAuditTime } from './audit-values';
import { AuditChanges } from './AuditChanges';
import { AuditIcon } from './AuditIcon';
import { AuditSentence } from './AuditSentence';
import { FactRow } from './FactRow';

/** Four characters are enough to tell one person's devices apart. */
function getDeviceText(
  t: Translate,
  { actorUserId, deviceId }: AuditEntry,
  ownDeviceId: string,
): string {
  if (actorUserId === SYSTEM_USER_ID) {
    return t('audit.devices.server');
  }
  return deviceId === ownDeviceId
    ? t('audit.devices.own')
    : t('audit.devices.other', { suffix: deviceId.slice(-4).toUpperCase() });
}

export function AuditEntryScreen({ route }: ScreenProps<'AuditEntry'>): ReactElement {
  const { entry } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { deviceId } = useServices().device;
  const contextText = getContextText(t, entry, formatters);
  return (
    <Screen title={t('audit.entryTitle')}>
      <Card gap={8} align="center">
        <AuditIcon entry={entry} size={56} />
        <AuditSentence entry={entry} variant="heading" align="center" />
        {contextText !== '' && (
          <Text variant="secondary" color="muted" align="center" maxFontSizeMultiplier={1.5}>
            {contextText}
          </Text>
        )}
      </Card>
      <AuditChanges entry={entry} />
      <SectionHeader title={t('audit.detail.about')} />
      <ListGroup>
        <FactRow label={t('audit.detail.who')} value={entry.actorName} />
        <FactRow label={t('audit.detail.when')} value={formatAuditTime(formatters, entry.at)} />
        <FactRow label={t('audit.detail.device')} value={getDeviceText(t, entry, deviceId)} />
      </ListGroup>
    </Screen>
  );
}
