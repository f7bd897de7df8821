import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { formatDays } from './format-duration';

const TEXT = 'settings.organisation.retentionPreview';

interface RetentionPreviewSheetProps {
  retentionDays: number;
  onConfirm: () => void;
  onClose: () => void;
}

/** Shows what a shorter retention would delete. It cannot be confirmed until the counts have loaded. */
export function RetentionPreviewSheet({
  retentionDays,
  onConfirm,
  onClose,
}: RetentionPreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useActionQuery('previewRetention', { retentionDays });
  const duration = formatDays(t, retentionDays);
  const { participantCount = 0, auditEntryCount = 0, notificationCount = 0 } = query.data ?? {};
  const rows = [
    {
      icon: Archive,
      title: t(`${TEXT}.participants`),
      subtitle: t(`${TEXT}.participantsDetail`),
      count: participantCount,
    },
    { icon: ScrollText, title: t(`${TEXT}.auditEntries`), count: auditEntryCount },
    { icon: Bell, title: t(`${TEXT}.notifications`), count: notificationCount },
  ];
  const deletesRecords = rows.some(({ count }) => count > 0);

  return (
    <Sheet
      title={t(`${TEXT}.title`, { duration })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(`${TEXT}.confirm`, { duration })}
            variant={deletesRecords ? 'danger' : 'primary'}
            isDisabled={query.data === undefined}
            onPress={onConfirm}
          />
          <Button label={t('common.cancel')} variant="neutral" onPress={onClose} />
        </>
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={rows.length} />}>
        {() => (
          <>
            <Text color="muted">
              {t(deletesRecords ? `${TEXT}.message` : `${TEXT}.emptyMessage`)}
            </Text>
            <ListGroup>
              {rows.map(({ icon, count, ...row }) => (
                <ListRow
                  key={row.title}
                  {...row}
                  leading={
                    <IconTile icon={icon} tone={count > 0 ? 'danger' : 'neutral'} size={36} />
                  }
                  trailing={<Text variant="title">{count}</Text>}
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
