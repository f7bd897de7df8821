import type { PickupPass } from '@kinlatch/domain/entities/family';
import { getPassState, listWaitingNames } from '@kinlatch/domain/rules/passes';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { PersonAvatar } from '../shared/PersonAvatar';
import { usePassRenewal } from './usePassRenewal';
import { usePassSharing } from './usePassSharing';

/** The pass of a pickup contact without an account. */
export function ContactPassRow({
  pass,
  showsEventName,
}: {
  pass: PickupPass;
  showsEventName: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { sharePass, isPreparing } = usePassSharing();
  const { renewPass, isRenewing } = usePassRenewal(pass);
  const state = getPassState(pass, useNow());
  const isActive = state === 'active';
  return (
    <ListRow
      leading={<PersonAvatar name={pass.collectorName} photoId={pass.collectorPhotoId} />}
      title={pass.collectorName}
      subtitle={
        isActive
          ? joinDetails(formatList(listWaitingNames(pass)), showsEventName && pass.eventName)
          : t(`family.pass.${state}.title`)
      }
      trailing={
        isActive ? (
          <Button
            icon={Share2}
            label={t('family.share.button')}
            accessibilityLabel={t('family.share.label', { name: pass.collectorName })}
            variant="tinted"
            isCompact
            isBusy={isPreparing}
            onPress={() => sharePass(pass.id)}
          />
        ) : (
          renewPass && (
            <Button
              label={t('family.pass.renew')}
              variant="tinted"
              isCompact
              isBusy={isRenewing}
              onPress={renewPass}
            />
          )
        )
      }
    />
  );
}
