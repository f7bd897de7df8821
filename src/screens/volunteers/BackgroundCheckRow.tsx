import type { BackgroundCheck } from '@kinlatch/domain/entities/volunteers';
import { getBackgroundCheckStatus } from '@kinlatch/domain/rules/duty-assignment';
import Shield from 'lucide-react-native/icons/shield';
import { type ReactElement, useState } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { BackgroundCheckSheet } from './BackgroundCheckSheet';
import { CHECK_APPEARANCES } from './duty-badges';

interface BackgroundCheckRowProps {
  userId: string;
  check: BackgroundCheck | null;
}

export function BackgroundCheckRow({ userId, check }: BackgroundCheckRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = check && getBackgroundCheckStatus(check.expiresOn, today);
  const date = check && formatDate(check.expiresOn, 'dateWithYear');
  return (
    <>
      <ListRow
        leading={
          status ? (
            <IconTile {...CHECK_APPEARANCES[status]} />
          ) : (
            <IconTile icon={Shield} tone="neutral" />
          )
        }
        title={t('volunteers.check.title')}
        subtitle={t(`volunteers.check.statuses.${status ?? 'none'}`, { date })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BackgroundCheckSheet userId={userId} check={check} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
