import type { ImportPlan, PlannedRow } from '@kinlatch/domain/entities/roster-import';
import {
  buildImportChunks,
  type ImportOptions,
  type RowDecisions,
} from '@kinlatch/domain/rules/roster-import';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipRow } from '../../components/inputs/Chip';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { VirtualList } from '../../components/lists/VirtualList';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useTranslation } from '../../i18n/use-translation';
import { DecisionSheet } from './DecisionSheet';
import { ImportListRow } from './ImportListRow';
import { ImportOptionsList } from './ImportOptionsList';
import { ImportStepScreen } from './ImportStepScreen';
import { OutcomeCard } from './OutcomeCard';
import { listDecisionOptions, type RowItem } from './row-items';
import { type CategoryName, useImportReview } from './useImportReview';
import type { ImportJob } from './useImportRun';

const DEFAULT_OPTIONS: ImportOptions = {
  usesGuardianAsEmergencyContact: false,
  sendsInvitations: false,
};

interface ReviewStepProps {
  plan: ImportPlan;
  onStart: (job: ImportJob) => void;
  onEditColumns: () => void;
}

export function ReviewStep({ plan, onStart, onEditColumns }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [decisions, setDecisions] = useState<RowDecisions>({});
  const [openRow, setOpenRow] = useState<PlannedRow>();
  const [categoryName, setCategoryName] = useState<CategoryName>();
  const { items, categories, changedCount, undecidedCount } = useImportReview(
    plan,
    decisions,
    options,
  );
  const category = categories.find(({ name }) => name === categoryName) ?? categories[0];

  async function startImport(): Promise<void> {
    const isConfirmed =
      undecidedCount === 0 ||
      (await requestConfirmation({
        title: t('imports.review.undecidedTitle', { count: undecidedCount }),
        message: t('imports.review.undecidedMessage'),
        confirmLabel: t('imports.review.undecidedConfirm'),
      }));
    if (isConfirmed) {
      onStart({ plan, options, chunks: buildImportChunks(plan.rows, decisions, options) });
    }
  }

  function renderItem(item: RowItem): ReactElement {
    const decisionOptions = listDecisionOptions(item.planned);
    if (decisionOptions.length === 0) {
      return <ImportListRow item={item} />;
    }
    const chosen = decisionOptions.find(({ decision }) => decision === decisions[item.rowNumber]);
    return (
      <ImportListRow
        item={item}
        badge={{
          tone: chosen ? 'info' : 'warning',
          label: t(`imports.decision.${chosen?.name ?? 'pending'}`),
        }}
        onPress={() => setOpenRow(item.planned)}
      />
    );
  }

  const header = (
    <>
      <SectionHeader
        title={t('imports.review.title')}
        action={{ label: t('imports.review.editColumns'), onPress: onEditColumns }}
      />
      <OutcomeCard items={items} />
      <ImportOptionsList
        plan={plan}
        decisions={decisions}
        options={options}
        onChange={setOptions}
      />
      <ChipRow>
        {categories.map(({ name, items: { length } }) => (
          <Chip
            key={name}
            label={t('imports.review.category', {
              label: t(`imports.review.${name}`),
              count: length,
            })}
            isSelected={name === category?.name}
            onPress={() => setCategoryName(name)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <ImportStepScreen
      step={3}
      layout="fixed"
      footer={
        <Button
          label={t(changedCount > 0 ? 'imports.review.start' : 'imports.review.nothingToImport', {
            count: changedCount,
          })}
          isDisabled={changedCount === 0}
          onPress={startImport}
        />
      }
    >
      <VirtualList header={header} items={category?.items ?? []} renderItem={renderItem} />
      {openRow && (
        <DecisionSheet
          row={openRow}
          value={decisions[openRow.rowNumber]}
          onDecide={decision => {
            setDecisions({ ...decisions, [openRow.rowNumber]: decision });
            setOpenRow(undefined);
          }}
          onClose={() => setOpenRow(undefined)}
        />
      )}
    </ImportStepScreen>
  );
}
