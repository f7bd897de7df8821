import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useTranslation } from '../../i18n/use-translation';

export function PickupContactsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.contacts')}>{null}</Screen>;
}
