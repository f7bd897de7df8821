import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useFamily } from '../../hooks/useFamily';
import { useTranslation } from '../../i18n/use-translation';
import { ContactPassRow } from './ContactPassRow';

export function ContactPassList(): ReactElement | null {
  const { t } = useTranslation();
  const passes = useFamily().data?.contactPasses ?? [];
  return passes.length === 0 ? null : (
    <>
      <SectionHeader title={t('family.share.title')} />
      <ListGroup>
        {passes.map(pass => (
          <ContactPassRow
            key={pass.id}
            pass={pass}
            showsEventName={passes.some(({ eventId }) => eventId !== pass.eventId)}
          />
        ))}
      </ListGroup>
    </>
  );
}
