import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { listCallOrder } from '@kinlatch/domain/rules/room';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { usePhoneLinks } from '../../hooks/usePhoneLinks';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { CallButton } from '../shared/CallButton';

interface ContactListProps {
  contacts: ParticipantContacts | undefined;
  /** Adds a Text button that starts with this message. */
  textBody?: string;
}

export function ContactList({ contacts, textBody }: ContactListProps): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { composeText } = usePhoneLinks();
  const today = useToday();
  return (
    <ListGroup>
      {listCallOrder(contacts, today).map(({ id, name, phone, relation }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinDetails(relation, textBody === undefined && formatPhone(phone))}
          trailing={
            <>
              {textBody !== undefined && (
                <IconButton
                  icon={MessageSquare}
                  variant="tinted"
                  label={t('checkIn.child.textPerson', { name })}
                  onPress={() => composeText(phone, textBody)}
                />
              )}
              <CallButton name={name} phone={phone} />
            </>
          }
        />
      ))}
    </ListGroup>
  );
}
