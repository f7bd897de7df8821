import type { Membership } from '@kinlatch/domain/entities/membership';
import { emailSchema } from '@kinlatch/domain/schemas/fields';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../../components/forms/FormTextField';
import { useCollection } from '../../../hooks/useFirestore';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/use-translation';
import { ContactFields, type ContactFormValues, type GuardianPath } from './ContactFields';
import { MemberPickerSheet } from './MemberPickerSheet';

function useActiveMemberByEmail(text: string | null | undefined): Membership | undefined {
  const { orgId } = useSession();
  const email = emailSchema.safeParse(text).data;
  const { data: members } = useCollection(
    'memberships',
    email === undefined
      ? null
      : {
          where: [
            ['orgId', '==', orgId],
            ['email', '==', email],
          ],
        },
  );
  return members?.find(({ status }) => status === 'active');
}

/** The fields of a guardian who has not joined: an existing member, or a new person to invite. */
export function GuardianFields({ path }: { path: GuardianPath }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ContactFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const member = useActiveMemberByEmail(useWatch({ control, name: `${path}.email` }));

  function fillFromMember({ displayName, email, phone }: Membership): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue(`${path}.name`, displayName, options);
    setValue(`${path}.email`, email, options);
    setValue(`${path}.phone`, phone ?? '', options);
  }

  return (
    <>
      <Button
        label={t('participants.guardians.chooseMember')}
        icon={UserSearch}
        variant="tinted"
        isCompact
        onPress={() => setIsPickerOpen(true)}
      />
      <ContactFields kind="guardians" path={path} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name={`${path}.email`}
        label={t('participants.guardians.email')}
        hint={member ? undefined : t('participants.guardians.emailHint')}
        isOptional
      />
      {member && (
        <Banner
          tone="info"
          icon={UserCheck}
          message={t('participants.guardians.existingMember', { name: member.displayName })}
        />
      )}
      {isPickerOpen && (
        <MemberPickerSheet onSelect={fillFromMember} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
