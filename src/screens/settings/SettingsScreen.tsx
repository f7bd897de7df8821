import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useTranslation } from '../../i18n/use-translation';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.settings')}>{null}</Screen>;
}
