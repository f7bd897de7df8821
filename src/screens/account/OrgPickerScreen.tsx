import { sortByKey } from '@kinlatch/domain/lists';
import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserLock from 'lucide-react-native/icons/user-lock';
import { type ReactElement, useEffect, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOwnMemberships } from '../../hooks/useMemberships';
import { useScope } from '../../hooks/useScope';
import { useServices } from '../../hooks/useServices';
import { useSignOut } from '../../hooks/useSignOut';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/use-translation';
import { selectOrganisation } from '../../services/auth/sign-in';
import { ACCOUNT_KEY } from '../../services/storage/device-keys';
import type { ScreenProps } from '../../types/navigation';
import { InvitationList } from '../members/InvitationList';
import { QueryView } from '../shared/QueryView';
import { OrganisationRow } from './OrganisationRow';

export function OrgPickerScreen({ navigation }: ScreenProps<'OrgPicker'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { orgId: openOrgId } = useScope();
  const [account] = useStoredValue(ACCOUNT_KEY);
  const signOut = useSignOut();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useOwnMemberships();
  const memberships = sortByKey(query.data ?? [], ({ organisationName }) =>
    organisationName.toLowerCase(),
  );
  const active = memberships.filter(({ status }) => status === 'active');
  const invitations = memberships.filter(({ status }) => status === 'invited');
  const suspended = memberships.filter(({ status }) => status === 'suspended');

  const onlyOrgId = openOrgId === null && memberships.length === 1 ? active[0]?.orgId : undefined;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (onlyOrgId !== undefined && isFocused) {
      selectOrganisation(services, onlyOrgId);
    }
  }, [services, onlyOrgId, isFocused]);

  return (
    <Screen
      title={t('account.picker.title')}
      subtitle={account?.email}
      headerRight={
        <IconButton
          icon={Ellipsis}
          label={t('account.picker.menu')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={
        <Button
          variant="tinted"
          label={t('account.picker.create')}
          onPress={() => navigation.navigate('CreateOrganisation')}
        />
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            {suspended.map(({ id, organisationName }) => (
              <Banner
                key={id}
                tone="warning"
                icon={UserLock}
                message={t('account.picker.suspended', { organisationName })}
              />
            ))}
            <InvitationList invitations={invitations} />
            <ListGroup>
              {active.map(membership => (
                <OrganisationRow
                  key={membership.id}
                  membership={membership}
                  isOpen={membership.orgId === openOrgId}
                  onPress={() =>
                    membership.orgId === openOrgId
                      ? navigation.goBack()
                      : selectOrganisation(services, membership.orgId)
                  }
                />
              ))}
            </ListGroup>
            {active.length + invitations.length === 0 && (
              <EmptyState
                illustration="envelope"
                title={t('account.picker.emptyTitle')}
                message={t('account.picker.emptyMessage', { email: account?.email })}
              />
            )}
          </>
        )}
      </QueryView>
      {isMenuOpen && (
        <MenuSheet
          title={t('account.picker.menu')}
          subtitle={account?.email}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              label: t('account.picker.privacy'),
              icon: ShieldCheck,
              onPress: () => navigation.navigate('Privacy'),
            },
            { label: t('account.signOut.confirm'), icon: LogOut, onPress: signOut },
            {
              label: t('account.picker.deleteAccount'),
              icon: Trash,
              isDestructive: true,
              onPress: () => navigation.navigate('DeleteAccount'),
            },
          ]}
        />
      )}
    </Screen>
  );
}
