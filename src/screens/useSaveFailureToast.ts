import { SAVE_FAILED_MESSAGE } from '@/components/state/writeMessages';
import { useToastStore } from '@/store/appContext';

/** Returns the rejection handler for a control that saves at once, without a form to keep open. */
export function useSaveFailureToast(): () => void {
  const showToast = useToastStore((state) => state.showToast);
  return () => showToast({ message: SAVE_FAILED_MESSAGE });
}
