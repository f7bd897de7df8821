import { isInvitationLocked, type Membership } from '@kinlatch/domain/entities/membership';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { Avatar } from '../../components/media/Avatar';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { selectOrganisation } from '../../services/auth/sign-in';
import { ErrorBanner } from '../shared/ErrorBanner';
import { PhoneSuffixSheet } from './PhoneSuffixSheet';

export function InvitationCard({ invitation }: { invitation: Membership }): ReactElement {
  const { orgId, organisationName, role, requiresPhoneSuffix } = invitation;
  const { t } = useTranslation();
  const services = useServices();
  const reportResult = useResultFeedback();
  const requestConfirmation = useConfirmation();
  const acceptInvitation = useAction('acceptInvitation');
  const declineInvitation = useAction('declineInvitation');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLocked = isInvitationLocked(invitation);

  async function joinOrganisation(phoneSuffix: string | null): Promise<void> {
    const result = await acceptInvitation.run({ phoneSuffix }, { orgId });
    services.haptics.playFeedback(result.isSuccess ? 'success' : 'error');
    if (result.isSuccess) {
      selectOrganisation(services, orgId);
    } else if (result.error.reasonCode === 'invitation_locked') {
      closeSheet();
    }
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
    acceptInvitation.reset();
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.invitation.declineTitle', { organisationName }),
      message: t('members.invitation.declineMessage'),
      confirmLabel: t('members.invitation.declineConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const result = await declineInvitation.run({}, { orgId });
      reportResult(result, t('members.invitation.declined'));
    }
  }

  return (
    <Card>
      <Row>
        <Avatar name={organisationName} photoUri={null} shape="square" size={52} />
        <Stack gap={0} isFlexible>
          <Text variant="heading" maxFontSizeMultiplier={1.5}>
            {organisationName}
          </Text>
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
            {t('members.invitation.role', { role: t(`common.roles.${role}`).toLowerCase() })}
          </Text>
        </Stack>
      </Row>
      {isLocked && (
        <Banner tone="warning" icon={Lock} message={t('members.reasons.invitation_locked')} />
      )}
      {!isSheetOpen && <ErrorBanner error={acceptInvitation.error} />}
      <Row gap={8} isWrapping>
        <Button
          isCompact
          isFlexible
          label={t('members.invitation.accept')}
          accessibilityLabel={t('members.invitation.acceptLabel', { organisationName })}
          isDisabled={isLocked}
          isBusy={acceptInvitation.isRunning}
          onPress={() => (requiresPhoneSuffix ? setIsSheetOpen(true) : joinOrganisation(null))}
        />
        <Button
          isCompact
          isFlexible
          variant="neutral"
          label={t('members.invitation.decline')}
          accessibilityLabel={t('members.invitation.declineLabel', { organisationName })}
          isBusy={declineInvitation.isRunning}
          onPress={confirmDecline}
        />
      </Row>
      {isSheetOpen && (
        <PhoneSuffixSheet
          organisationName={organisationName}
          request={acceptInvitation}
          onSubmit={joinOrganisation}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
