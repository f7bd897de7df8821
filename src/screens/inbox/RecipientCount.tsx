import type { Audience } from '@kinlatch/domain/contracts/notifications';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useTranslation } from '../../i18n/use-translation';
import { RADII } from '../../themes/tokens';

/** Renders nothing when the count cannot load, because sending does not depend on it. */
export function RecipientCount({ audience }: { audience: Audience }): ReactElement | null {
  const { t } = useTranslation();
  const { data, error } = useActionQuery('countAnnouncementRecipients', { audience });

  if (!data) {
    return error ? null : (
      <Skeleton>
        <SkeletonBlock height={65} radius={RADII.banner} />
      </Skeleton>
    );
  }
  return data.recipientCount === 0 ? (
    <Banner tone="warning" icon={Users} message={t('inbox.reasons.no_recipients')} />
  ) : (
    <Banner
      tone="primary"
      icon={Users}
      title={t('inbox.announcement.recipients', { count: data.recipientCount })}
      message={t('inbox.announcement.recipientsHint')}
    />
  );
}
