import type { ImportPlan, RowResult } from '@kinlatch/domain/entities/roster-import';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useEffect, useMemo } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { ImportListRow } from './ImportListRow';
import { OutcomeCard } from './OutcomeCard';
import { buildPlannedItem, buildSkippedItems, type RowItem } from './row-items';

interface ImportResultProps {
  plan: ImportPlan;
  results: readonly RowResult[];
}

function buildResultItems({ plan, results }: ImportResultProps): RowItem[] {
  const resultsByRow = new Map(results.map(result => [result.rowNumber, result]));
  const plannedItems = plan.rows.map((row): RowItem => {
    const result = resultsByRow.get(row.rowNumber);
    const item = buildPlannedItem(row, result?.outcome ?? 'skipped');
    // Only a partial match is ever left unsent.
    const notices = result?.notices ?? [{ code: 'possible_duplicate' }];
    return item.outcome === 'skipped'
      ? { ...item, planned: undefined, notices }
      : { ...item, notices: [...row.notices, ...notices] };
  });
  return [...plannedItems, ...buildSkippedItems(plan.skippedRows)];
}

export function ImportResult({ plan, results }: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { haptics } = useServices();
  const items = useMemo(() => buildResultItems({ plan, results }), [plan, results]);
  const count = results.reduce((sum, { invitedCount }) => sum + invitedCount, 0);
  useAnnouncement(t('imports.result.title'));
  useEffect(() => haptics.playFeedback('success'), [haptics]);

  return (
    <Screen
      title={t('imports.title')}
      backIcon="close"
      layout="fixed"
      footer={
        <Button
          label={t('imports.result.seeParticipants')}
          onPress={() => navigate('Tabs', { screen: 'ParticipantsTab' }, { pop: true })}
        />
      }
    >
      <VirtualList
        header={
          <>
            <EmptyState
              illustration="children"
              title={t('imports.result.title')}
              message={t(count > 0 ? 'imports.result.invited' : 'imports.result.message', {
                count,
              })}
            />
            <OutcomeCard items={items} />
            {results.some(({ hasDeferredInvitation }) => hasDeferredInvitation) && (
              <Banner tone="warning" icon={Mail} message={t('imports.result.deferred')} />
            )}
          </>
        }
        items={items.filter(({ notices }) => notices.length > 0)}
        getSectionTitle={() => t('imports.result.attention')}
        renderItem={item => <ImportListRow item={item} />}
      />
    </Screen>
  );
}
