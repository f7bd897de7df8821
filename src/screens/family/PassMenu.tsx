import type { PickupPass } from '@kinlatch/domain/entities/family';
import { getPassState } from '@kinlatch/domain/rules/passes';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { usePassRenewal } from './usePassRenewal';
import { usePassSharing } from './usePassSharing';

interface PassMenuProps {
  pass: PickupPass;
  contactPasses: PickupPass[];
  onShowCheckInCode: () => void;
}

/** A guardian's options for the pass on screen. */
export function PassMenu({ pass, contactPasses, onShowCheckInCode }: PassMenuProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { renewPass } = usePassRenewal(pass);
  const { sharePass } = usePassSharing();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmRenewal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('family.pass.renewTitle'),
      message: t('family.pass.renewMessage'),
      confirmLabel: t('family.pass.renew'),
    });
    if (isConfirmed) {
      await renewPass?.();
    }
  }

  const shareItems = contactPasses
    .filter(contactPass => getPassState(contactPass, now) === 'active')
    .map(({ id, collectorName, eventName }) => ({
      icon: Share2,
      label: t('family.share.label', { name: collectorName }),
      subtitle: eventName,
      onPress: () => sharePass(id),
    }));

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        variant="overlay"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('family.pass.title')}
          onClose={() => setIsOpen(false)}
          items={[
            ...shareItems,
            {
              icon: QrCodeIcon,
              label: t('family.code.title'),
              subtitle: t('family.code.rowHint'),
              onPress: onShowCheckInCode,
            },
            renewPass !== undefined && {
              icon: RefreshCw,
              label: t('family.pass.renew'),
              subtitle: t('family.pass.renewHint'),
              onPress: confirmRenewal,
            },
          ]}
        />
      )}
    </>
  );
}
