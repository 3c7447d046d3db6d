import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { UiServices } from '../services/UiServices';
import { AndroidCalendarPicker } from './pickers/AndroidCalendarPicker';
import { AndroidDateTimeRow } from './pickers/AndroidDateTimeRow';
import { IosCalendarPicker } from './pickers/IosCalendarPicker';
import { IosDateTimeRow } from './pickers/IosDateTimeRow';

const NATIVE_HAPTICS = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

function subscribeToLinks(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(url),
  );
  return () => subscription.remove();
}

export function createUiServices(): UiServices {
  const isIos = Platform.OS === 'ios';

  return {
    CalendarPicker: isIos ? IosCalendarPicker : AndroidCalendarPicker,
    DateTimeRow: isIos ? IosDateTimeRow : AndroidDateTimeRow,
    playHaptic: type => trigger(NATIVE_HAPTICS[type]),
    // Gesture Handler already cancels scrolling and presses.
    claimPointer: () => {},
    copyText: async text => Clipboard.setString(text),
    setColorScheme: scheme => Appearance.setColorScheme(scheme ?? 'auto'),
    subscribeToLinks,
    // A phone has no address bar, and React Native reports no hardware key events.
    resetLocation: () => {},
    subscribeToKeys: () => () => {},
  };
}
