import type { ActionInput } from '@kinlatch/domain/actions';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useTranslation } from '../../i18n/use-translation';
import type { RequestError } from '../../services/firebase/request-error';

type OrganisationChange = ActionInput<'updateOrganisation'>;

interface OrganisationEditor {
  saveChange: (change: OrganisationChange) => Promise<void>;
  retryChange: () => Promise<void>;
  error: RequestError | undefined;
  getRowState: (name: keyof OrganisationChange) => { isBusy: boolean; isDisabled: boolean };
}

/** Saves one setting at a time, and keeps a failed change for a retry. */
export function useOrganisationEditor(): OrganisationEditor {
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const isOnline = useIsOnline();
  const { run, isRunning, error } = useAction('updateOrganisation');
  const [latestChange, setLatestChange] = useState<OrganisationChange>({});

  async function saveChange(change: OrganisationChange): Promise<void> {
    setLatestChange(change);
    if ((await run(change)).isSuccess) {
      reportSuccess(t('settings.saved'));
    }
  }

  return {
    saveChange,
    retryChange: () => saveChange(latestChange),
    error,
    getRowState: name => ({
      isBusy: isRunning && name in latestChange,
      isDisabled: isRunning || !isOnline,
    }),
  };
}
