import type { ParsedInput } from '@kinlatch/domain/actions';
import { pickupContracts } from '@kinlatch/domain/contracts/pickup';
import type { PickupRestriction } from '@kinlatch/domain/entities/contacts';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { listRestrictedCollectors } from '@kinlatch/domain/rules/restrictions';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useSiblings } from '../../hooks/useSiblings';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { generateId } from '../../utils/generate-id';
import { DestructiveButton } from '../shared/DestructiveButton';
import { FormScreen } from '../shared/FormScreen';
import { RestrictionFields } from './RestrictionFields';
import type { PickupSubject } from './usePickupSubject';

interface RestrictionFormProps {
  subject: PickupSubject;
  /** Undefined for a new restriction. */
  restriction: PickupRestriction | undefined;
}

export function RestrictionForm({
  subject: { participant, contacts },
  restriction,
}: RestrictionFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const showSuccess = useSuccessFeedback();
  const requestConfirmation = useConfirmation();
  const saving = useAction('saveRestriction');
  const removal = useAction('removeRestriction');
  const siblings = useSiblings(participant.id);
  const form = useValidatedForm(pickupContracts.saveRestriction.input, {
    id: generateId(),
    name: '',
    ...restriction,
    participantId: participant.id,
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  /** Names everyone on record who is affected, since a name or a phone can match an unintended person. */
  async function confirmEffect(values: ParsedInput<'saveRestriction'>): Promise<boolean> {
    const collectorNames = listRestrictedCollectors(contacts, values).map(({ name }) => name);
    const affected = [participant, ...siblings.filter(({ id }) => values.siblingIds?.includes(id))];
    return (
      collectorNames.length === 0 ||
      requestConfirmation({
        title: t('pickup.restrictions.confirm.title', {
          names: formatList(removeDuplicates(collectorNames)),
        }),
        message: t('pickup.restrictions.confirm.message', {
          names: formatList(affected.map(({ firstName }) => firstName)),
        }),
        confirmLabel: t('pickup.restrictions.confirm.label'),
        isDestructive: true,
      })
    );
  }

  const saveRestriction = form.handleSubmit(async values => {
    if ((await confirmEffect(values)) && (await saving.run(values)).isSuccess) {
      showSuccess(t('pickup.restrictions.saved'));
      leaveScreen();
    }
  });

  async function removeRestriction(id: string): Promise<void> {
    if ((await removal.run({ id, participantId: participant.id })).isSuccess) {
      showSuccess(t('pickup.restrictions.removed'));
      leaveScreen();
    }
  }

  return (
    <FormScreen
      title={t(restriction ? 'pickup.restrictions.edit' : 'pickup.restrictions.add')}
      subtitle={getFullName(participant)}
      request={saving}
      onSubmit={saveRestriction}
    >
      <Banner
        tone="info"
        icon={EyeOff}
        message={t('pickup.restrictions.privacy', { name: participant.firstName })}
      />
      <RestrictionFields
        form={form}
        contacts={contacts}
        restriction={restriction}
        siblings={restriction ? [] : siblings}
      />
      {restriction && (
        <DestructiveButton
          icon={Trash}
          label={t('pickup.restrictions.remove.label')}
          confirmation={{
            title: t('pickup.restrictions.remove.title'),
            message: t('pickup.restrictions.remove.message', {
              name: restriction.name,
              firstName: participant.firstName,
            }),
            confirmLabel: t('common.remove'),
          }}
          request={removal}
          onConfirm={() => removeRestriction(restriction.id)}
        />
      )}
    </FormScreen>
  );
}
