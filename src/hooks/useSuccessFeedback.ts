import { useToast } from '../components/feedback/ToastProvider';
import { useServices } from './useServices';

/** Returns a function that confirms a completed change with a toast and a haptic. */
export function useSuccessFeedback(): (message: string) => void {
  const showToast = useToast();
  const { haptics } = useServices();
  return message => {
    haptics.playFeedback('success');
    showToast({ message });
  };
}
