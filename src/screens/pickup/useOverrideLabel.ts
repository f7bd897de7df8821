import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';

/** The label of a control that opens the override form. A volunteer can only ask for an override. */
export function useOverrideLabel(): string {
  const { t } = useTranslation();
  return t(useSession().isAdmin ? 'pickup.override.open' : 'pickup.override.ask');
}
