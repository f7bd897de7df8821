import type { PlannedRow } from '@kinlatch/domain/entities/roster-import';
import { listAdults, type RowDecision } from '@kinlatch/domain/rules/roster-import';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Avatar } from '../../components/media/Avatar';
import { IconTile } from '../../components/media/IconTile';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { listDecisionOptions } from './row-items';

interface DecisionSheetProps {
  row: PlannedRow;
  value: RowDecision | undefined;
  onDecide: (decision: RowDecision) => void;
  onClose: () => void;
}

export function DecisionSheet({ row, value, onDecide, onClose }: DecisionSheetProps): ReactElement {
  const { name, rowNumber, child, match, status } = row;
  const { t } = useTranslation();
  const { formatDate, formatList, formatPhone } = useFormatters();
  const names = formatList(match?.guardianNames ?? []);
  const additions = match?.additions ?? child;
  return (
    <Sheet
      title={name}
      subtitle={joinDetails(
        t('imports.rowNumber', { rowNumber }),
        formatDate(child.birthDate, 'dateWithYear'),
      )}
      onClose={onClose}
    >
      <Text variant="secondary" color="muted">
        {t(
          status === 'partial_match'
            ? 'imports.decision.partialMessage'
            : 'imports.decision.adultsMessage',
        )}
      </Text>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Users} tone="neutral" />}
          title={
            match?.rowNumber
              ? t('imports.rowNumber', { rowNumber: match.rowNumber })
              : t('imports.decision.onRoster')
          }
          subtitle={t(names ? 'imports.decision.guardians' : 'imports.decision.noGuardians', {
            names,
          })}
        />
        {listAdults(additions).map((adult, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={adult.name} photoUri={null} />}
            title={adult.name}
            subtitle={[formatPhone(adult.phone), adult.email].filter(Boolean).join('\n')}
            badge={{
              tone: 'info',
              label: t(
                index < additions.guardians.length
                  ? 'imports.decision.guardian'
                  : 'imports.decision.emergencyContact',
              ),
            }}
          />
        ))}
      </ListGroup>
      <ListGroup>
        {listDecisionOptions(row).map(option => (
          <ListRow
            key={option.decision}
            title={t(`imports.decision.${option.name}`)}
            subtitle={t(`imports.decision.${option.name}Hint`)}
            selection={{ role: 'radio', isSelected: option.decision === value }}
            onPress={() => onDecide(option.decision)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
