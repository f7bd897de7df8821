import { useToast } from '../components/feedback/ToastProvider';
import { getErrorText } from '../i18n/error-text';
import { useTranslation } from '../i18n/use-translation';
import type { RequestResult } from '../services/firebase/request-error';
import { useServices } from './useServices';
import { useSuccessFeedback } from './useSuccessFeedback';

type ReportResult = (result: RequestResult<unknown>, successMessage: string) => void;

/** For a button without an ErrorBanner: returns a function that reports success or failure with a toast and a haptic. */
export function useResultFeedback(): ReportResult {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const reportSuccess = useSuccessFeedback();
  return (result, successMessage) => {
    if (result.isSuccess) {
      reportSuccess(successMessage);
    } else {
      haptics.playFeedback('error');
      showToast({ message: getErrorText(t, result.error), isError: true });
    }
  };
}
