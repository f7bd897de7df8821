import type { Collector } from '@kinlatch/domain/rules/collectors';
import { isSameName } from '@kinlatch/domain/text';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useTranslation } from '../../i18n/use-translation';
import { CallButton } from '../shared/CallButton';
import { PersonAvatar } from '../shared/PersonAvatar';

interface CollectorOptionsProps {
  collectors: readonly Collector[];
  selectedName: string;
  onSelect: (name: string) => void;
}

/** The authorised collectors: to compare with the person at the door, to call, or to name in an override. */
export function CollectorOptions({
  collectors,
  selectedName,
  onSelect,
}: CollectorOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  return collectors.length === 0 ? null : (
    <>
      <SectionHeader title={t('pickup.contacts.collectors')} />
      <ListGroup>
        {collectors.map(({ id, name, relation, phone, photoId }) => (
          <ListRow
            key={id}
            leading={<PersonAvatar name={name} photoId={photoId} />}
            title={name}
            subtitle={relation}
            selection={{ role: 'radio', isSelected: isSameName(name, selectedName) }}
            onPress={() => onSelect(name)}
            trailing={<CallButton name={name} phone={phone} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
