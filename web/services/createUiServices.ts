import type { UiServices } from '../../src/services/UiServices';
import { MonthCalendar } from '../pickers/MonthCalendar';
import { InputDateTimeRow } from '../pickers/InputDateTimeRow';
import { createPointerClaim } from './createPointerClaim';

const isModalOpen = () =>
  document.querySelector('[aria-modal="true"]') !== null;

function subscribeToKeys(listener: (key: string) => boolean): () => void {
  const handleKeyDown = (event: KeyboardEvent) => {
    const { target, key } = event;
    if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) {
      return;
    }
    if (
      target instanceof HTMLInputElement ||
      target instanceof HTMLTextAreaElement
    ) {
      if (key === 'Escape' && !isModalOpen()) {
        target.blur();
      }
    } else if (!event.repeat && !isModalOpen() && listener(key)) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  };
  // react-native-web's TextInput stops key events from bubbling, so listen in the capture phase.
  document.addEventListener('keydown', handleKeyDown, true);
  return () => document.removeEventListener('keydown', handleKeyDown, true);
}

export function createUiServices(): UiServices {
  return {
    CalendarPicker: MonthCalendar,
    DateTimeRow: InputDateTimeRow,
    // Browsers offer only a motor vibration, which is too coarse for interface feedback.
    playHaptic: () => {},
    claimPointer: createPointerClaim(),
    copyText: text => navigator.clipboard.writeText(text),
    setColorScheme: scheme => {
      document.documentElement.style.colorScheme = scheme ?? '';
    },
    subscribeToLinks: () => () => {},
    resetLocation: (path = '') => history.replaceState(null, '', `/${path}`),
    subscribeToKeys,
  };
}
