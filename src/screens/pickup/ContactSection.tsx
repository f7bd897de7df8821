import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { type Contact, ContactRow } from '../shared/ContactRow';

interface ContactSectionProps {
  title: string;
  contacts: readonly Contact[];
  messageBody?: string;
}

export function ContactSection({
  title,
  contacts,
  messageBody,
}: ContactSectionProps): ReactElement | null {
  return contacts.length === 0 ? null : (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {contacts.map(contact => (
          <ContactRow key={contact.id} contact={contact} messageBody={messageBody} />
        ))}
      </ListGroup>
    </>
  );
}
