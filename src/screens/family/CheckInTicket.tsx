import type { FamilyChild } from '@kinlatch/domain/entities/family';
import { getCurrentVisit } from '@kinlatch/domain/rules/passes';
import type { ReactElement } from 'react';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { Ticket } from './Ticket';
import { TicketChildRow } from './TicketChildRow';

/** The code that identifies the family at a station. It is no secret and releases nobody. */
export function CheckInTicket({ ownChildren }: { ownChildren: FamilyChild[] }): ReactElement {
  const { t } = useTranslation();
  const { orgId, userId, membership } = useSession();
  return (
    <Ticket
      holderName={membership.displayName}
      holderPhotoId={membership.photoId}
      payload={{ kind: 'family', orgId, guardianUserId: userId }}
      stub={ownChildren.map(child => (
        <TicketChildRow key={child.id} child={child} visit={getCurrentVisit(child)} />
      ))}
    >
      <Stack gap={2}>
        <Text variant="heading" align="center" maxFontSizeMultiplier={1.5}>
          {t('family.code.instruction')}
        </Text>
        <Text variant="secondary" color="muted" align="center" maxFontSizeMultiplier={1.5}>
          {t('family.code.explanation')}
        </Text>
      </Stack>
    </Ticket>
  );
}
