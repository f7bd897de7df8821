import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useTranslation } from '../../i18n/use-translation';
import type { DashboardProps } from './dashboard-props';
import { SetupStepRow } from './SetupStepRow';
import { SETUP_STEPS, type SetupStep, useSetupProgress } from './useSetupProgress';

/** Leads the administrator of a new organisation to its first check-in, and then disappears. */
export function SetupChecklist(dashboard: DashboardProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const progress = useSetupProgress(dashboard);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!progress) {
    return null;
  }
  const doneCount = SETUP_STEPS.filter(step => progress[step]).length;
  const stepHandlers: Record<SetupStep, () => void> = {
    branding: () => navigate('Branding'),
    group: () => navigate('GroupEdit'),
    participants: () => setIsMenuOpen(true),
    event: () => navigate('EventEdit'),
    team: () => navigate('InviteMember'),
  };

  return (
    <>
      <SectionHeader
        title={t('home.setup.title')}
        detail={t('home.setup.progress', { doneCount, total: SETUP_STEPS.length })}
      />
      {progress.participants && progress.event && (
        <Banner
          tone="primary"
          icon={ClipboardCheck}
          title={t('home.setup.readyTitle')}
          message={t('home.setup.readyMessage')}
          onPress={() => navigate('Tabs', { screen: 'StationTab' }, { pop: true })}
        />
      )}
      <ListGroup>
        {SETUP_STEPS.map(step => (
          <SetupStepRow
            key={step}
            title={t(`home.setup.steps.${step}`)}
            isDone={progress[step]}
            onPress={stepHandlers[step]}
          />
        ))}
      </ListGroup>
      {isMenuOpen && (
        <MenuSheet
          title={t('home.setup.steps.participants')}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              icon: UserPlus,
              label: t('home.setup.addChild'),
              subtitle: t('home.setup.addChildHint'),
              onPress: () => navigate('ParticipantEdit'),
            },
            {
              icon: FileUp,
              label: t('home.setup.importChildren'),
              subtitle: t('home.setup.importChildrenHint'),
              onPress: () => navigate('RosterImport'),
            },
          ]}
        />
      )}
    </>
  );
}
