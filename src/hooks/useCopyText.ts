import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast/showToast';
import { useServices } from './useServices';

/** Returns a function that writes to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { copyText, playHaptic } = useServices();

  return async text => {
    try {
      await copyText(text);
      playHaptic('selection');
      showToast({ message: t('common.copied') });
    } catch {
      showToast({ message: t('common.copyFailed'), isError: true });
    }
  };
}
