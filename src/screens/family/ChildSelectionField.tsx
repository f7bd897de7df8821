import type { ChildIdentity } from '@kinlatch/domain/entities/family';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { type ReactElement, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useFormField } from '../../components/forms/use-form-field';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { ScrollToViewContext } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useTranslation } from '../../i18n/use-translation';
import { toggleItem } from '../../utils/toggle-item';
import { ChildAvatar } from './ChildAvatar';
import type { ContactForm, ContactFormOutput, ContactFormValues } from './contact-form';

interface ChildSelectionFieldProps {
  form: ContactForm;
  options: ChildIdentity[];
}

export function ChildSelectionField({ form, options }: ChildSelectionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, ref, errorText } = useFormField<
    string[],
    ContactFormValues,
    ContactFormOutput
  >({
    control: form.control,
    name: 'participantIds',
  });
  const container = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(container.current) }));
  const selectedIds = value ?? [];

  function renderOption(child: ChildIdentity): ReactElement {
    const isSelected = selectedIds.includes(child.id);
    return (
      <ListRow
        key={child.id}
        leading={<ChildAvatar child={child} size={36} />}
        title={getFullName(child)}
        selection={{ role: 'checkbox', isSelected }}
        onPress={() => onChange(toggleItem(selectedIds, child.id))}
      />
    );
  }

  return (
    <View ref={container} collapsable={false}>
      <FieldFrame label={t('family.contacts.children')} errorText={errorText}>
        <ListGroup>{options.map(renderOption)}</ListGroup>
      </FieldFrame>
    </View>
  );
}
