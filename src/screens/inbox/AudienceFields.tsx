import type { ActionInput, ParsedInput } from '@kinlatch/domain/actions';
import { AUDIENCE_KINDS } from '@kinlatch/domain/contracts/notifications';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { Banner } from '../../components/feedback/Banner';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { useCollection } from '../../hooks/useFirestore';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { RecipientCount } from './RecipientCount';

interface AudienceFieldsProps {
  form: UseFormReturn<ActionInput<'sendAnnouncement'>, unknown, ParsedInput<'sendAnnouncement'>>;
}

export function AudienceFields({ form }: AudienceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = form;
  const { errors } = useFormState({ control, name: 'audience' });
  const { kind, id = null } = useWatch({ control, name: 'audience' });
  const choicesQuery = useCollection(
    kind === 'team' ? 'teams' : 'groups',
    kind === 'everyone' ? null : { orderBy: [['name', 'asc']] },
  );

  return (
    <>
      <FieldFrame label={t('inbox.announcement.sendTo')}>
        <SegmentedControl
          options={AUDIENCE_KINDS.map(value => ({
            value,
            label: t(`inbox.announcement.audiences.${value}`),
          }))}
          value={kind}
          onChange={nextKind => {
            setValue('audience', { kind: nextKind, id: null });
            clearErrors('audience');
          }}
        />
      </FieldFrame>
      {kind !== 'everyone' && (
        <QueryView query={choicesQuery} skeleton={<ListSkeleton rowCount={1} />}>
          {choices =>
            choices.length === 0 ? (
              <Banner
                tone={errors.audience ? 'danger' : 'info'}
                icon={Info}
                message={t(`inbox.announcement.noOptions.${kind}`)}
              />
            ) : (
              <FormSelectField
                control={control}
                name="audience.id"
                label={t(`inbox.announcement.audienceLabels.${kind}`)}
                options={choices.map(choice => ({ value: choice.id, label: choice.name }))}
              />
            )
          }
        </QueryView>
      )}
      {(kind === 'everyone' || id !== null) && <RecipientCount audience={{ kind, id }} />}
    </>
  );
}
