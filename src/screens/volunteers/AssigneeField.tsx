import type { Duty } from '@kinlatch/domain/entities/volunteers';
import {
  getDutyDates,
  isAssignmentRefused,
  listAssignmentIssues,
} from '@kinlatch/domain/rules/duty-assignment';
import type { Staffing } from '@kinlatch/domain/rules/duty-suggestions';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { PickerField } from '../../components/inputs/PickerField';
import { useTranslation } from '../../i18n/use-translation';
import { PersonPickerSheet } from './PersonPickerSheet';
import { useDutyText } from './useDutyText';
import { useStaffLookup } from './useStaffLookup';

interface AssigneeFieldProps {
  /** The duty as the form has it. */
  duty: Duty;
  staffing: Staffing;
  onChange: (userId: string | null) => void;
}

export function AssigneeField({ duty, staffing, onChange }: AssigneeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { describeIssues } = useDutyText();
  const findStaff = useStaffLookup();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = findStaff(duty.userId)?.displayName ?? t('volunteers.formerVolunteer');
  const schedule = duty.userId === null ? undefined : staffing.schedules.get(duty.userId);
  const issues = schedule
    ? listAssignmentIssues(schedule, duty, getDutyDates(duty, staffing.timezone))
    : [];

  return (
    <>
      <PickerField
        isOptional
        label={t('volunteers.duty.fields.person')}
        hint={t(duty.userId === null ? 'volunteers.duty.openHint' : 'volunteers.duty.assignedHint')}
        placeholder={t('volunteers.duty.leaveOpen')}
        valueText={duty.userId === null ? null : name}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange(null)}
      />
      {issues.length > 0 && (
        <Banner
          tone={isAssignmentRefused(issues) ? 'danger' : 'warning'}
          icon={TriangleAlert}
          title={name}
          message={describeIssues(issues)}
        />
      )}
      {isPickerOpen && (
        <PersonPickerSheet
          duty={duty}
          staffing={staffing}
          onSelect={({ userId }) => onChange(userId)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
