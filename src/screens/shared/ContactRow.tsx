import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { ListRow } from '../../components/lists/ListRow';
import { usePhoneLinks } from '../../hooks/usePhoneLinks';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { CallButton } from './CallButton';
import { PersonAvatar } from './PersonAvatar';

/** On a narrower window, or with larger text, a name does not fit between an avatar and two buttons. */
const MIN_FULL_ROW_WIDTH = 360;

export interface Contact {
  id: string;
  name: string;
  relation: string;
  phone: string | null;
  photoId?: string | null;
  isPrimary?: boolean;
}

interface ContactRowProps {
  contact: Contact;
  /** Adds a button that opens a text message with this body. */
  messageBody?: string;
}

export function ContactRow({ contact, messageBody }: ContactRowProps): ReactElement {
  const { name, relation, phone, photoId = null, isPrimary } = contact;
  const { t } = useTranslation();
  const { composeText } = usePhoneLinks();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = messageBody === undefined || width / fontScale >= MIN_FULL_ROW_WIDTH;
  return (
    <ListRow
      leading={hasAvatar && <PersonAvatar name={name} photoId={photoId} />}
      title={name}
      subtitle={joinDetails(
        relation,
        isPrimary && messageBody === undefined && t('pickup.contacts.primary'),
        phone === null && t('pickup.contacts.noPhone'),
      )}
      trailing={
        phone !== null && (
          <>
            {messageBody !== undefined && (
              <IconButton
                icon={MessageSquare}
                variant="tinted"
                label={t('common.textPerson', { name })}
                onPress={() => composeText(phone, messageBody)}
              />
            )}
            <CallButton name={name} phone={phone} />
          </>
        )
      }
    />
  );
}
