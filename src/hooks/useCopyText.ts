import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast/showToast';
import { useServices } from './useServices';

/** Returns a function that writes to the clipboard, reports the outcome in a toast and resolves with whether it succeeded. */
export function useCopyText(): (text: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { copyText, playHaptic } = useServices();

  return async text => {
    try {
      await copyText(text);
      playHaptic('selection');
      showToast({ message: t('common.copied') });
      return true;
    } catch {
      showToast({ message: t('common.copyFailed'), isError: true });
      return false;
    }
  };
}
