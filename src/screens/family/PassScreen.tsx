import { getCurrentVisit, getPassState } from '@kinlatch/domain/rules/passes';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Card } from '../../components/lists/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { useFamily } from '../../hooks/useFamily';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryView } from '../shared/QueryView';
import { CheckInTicket } from './CheckInTicket';
import { IconNote } from './IconNote';
import { PassFrame } from './PassFrame';
import { PassMenu } from './PassMenu';
import { PassTicket } from './PassTicket';
import { TicketChildRow } from './TicketChildRow';
import { TicketSkeleton } from './TicketSkeleton';

export function PassScreen({ navigation, route }: ScreenProps<'Pass'>): ReactElement {
  const { t } = useTranslation();
  const { photoId } = useSession().membership;
  const familyQuery = useFamily();
  const now = useNow();
  const { passes = [], contactPasses = [], children = [] } = familyQuery.data ?? {};
  const { passId, showsCheckInCode } = route.params ?? {};
  const pass = showsCheckInCode ? undefined : (passes.find(({ id }) => id === passId) ?? passes[0]);
  const ownChildren = children.filter(({ isGuardian }) => isGuardian);
  const isParent = ownChildren.length > 0;
  const collectedChildren = children.filter(child => getCurrentVisit(child)?.checkedOutAt);
  const hasPickups = collectedChildren.length > 0;

  // After a release the phone is still in front of the scanner, which would read a check-in code.
  const [hasShownPass, setHasShownPass] = useState(false);
  if (pass && !hasShownPass) {
    setHasShownPass(true);
  }
  const isJustReleased = hasShownPass && hasPickups && !showsCheckInCode;

  if (pass) {
    const isActive = getPassState(pass, now) === 'active';
    const menu = isParent && (
      <PassMenu
        pass={pass}
        contactPasses={contactPasses.filter(({ eventId }) => eventId === pass.eventId)}
        onShowCheckInCode={() => navigation.setParams({ showsCheckInCode: true })}
      />
    );
    return (
      <PassFrame title={t('family.pass.title')} headerRight={menu} showsQrCode={isActive}>
        {passes.length > 1 && (
          <SegmentedControl
            options={passes.map(({ id, eventName }) => ({ value: id, label: eventName }))}
            value={pass.id}
            onChange={id => navigation.setParams({ passId: id })}
          />
        )}
        <PassTicket pass={{ ...pass, collectorPhotoId: photoId }} />
        {isActive && (
          <IconNote icon={WifiOff} text={t('family.pass.saved')} color="white" isCentred />
        )}
      </PassFrame>
    );
  }

  if (isParent && !isJustReleased) {
    return (
      <PassFrame title={t('family.code.title')} showsQrCode>
        <CheckInTicket ownChildren={ownChildren} />
        {passes.length > 0 && (
          <Button
            label={t('family.pass.show')}
            variant="tinted"
            onPress={() => navigation.setParams({ showsCheckInCode: false })}
          />
        )}
      </PassFrame>
    );
  }

  return (
    <PassFrame title={t('family.pass.title')} showsQrCode={false}>
      <Card>
        <QueryView query={familyQuery} skeleton={<TicketSkeleton />}>
          {() => (
            <EmptyState
              illustration="shield"
              title={t(hasPickups ? 'family.pass.allCollectedTitle' : 'family.pass.noneTitle')}
              message={t(
                hasPickups ? 'family.pass.allCollectedMessage' : 'family.pass.noneMessage',
              )}
            />
          )}
        </QueryView>
      </Card>
      <ListGroup>
        {collectedChildren.map(child => (
          <TicketChildRow key={child.id} child={child} visit={getCurrentVisit(child)} />
        ))}
      </ListGroup>
    </PassFrame>
  );
}
