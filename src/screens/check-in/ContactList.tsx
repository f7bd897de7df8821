import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { listCallOrder } from '@kinlatch/domain/rules/room';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { useToday } from '../../hooks/useNow';
import { ContactRow } from '../shared/ContactRow';

interface ContactListProps {
  contacts: ParticipantContacts | undefined;
  messageBody?: string;
}

/** A participant's guardians and emergency contacts, in the order to call them. */
export function ContactList({ contacts, messageBody }: ContactListProps): ReactElement {
  return (
    <ListGroup>
      {listCallOrder(contacts, useToday()).map(contact => (
        <ContactRow key={contact.id} contact={contact} messageBody={messageBody} />
      ))}
    </ListGroup>
  );
}
