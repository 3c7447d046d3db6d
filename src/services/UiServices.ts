import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/calendarDate';
import type { Tone } from '../theme';

export type HapticType = 'selection' | 'impact' | 'success' | 'error';

export type CalendarPickerProps = {
  value: CalendarDate | null;
  minimumDate: CalendarDate;
  /** Called once the user has chosen a day, so the caller may close its sheet. */
  onSelect: (date: CalendarDate) => void;
};

export type DateTimeRowProps = {
  mode: 'date' | 'time';
  title: string;
  icon: LucideIcon;
  tone?: Tone;
  value: Date;
  minimumDate?: Date;
  /** Receives `value` with only its date or only its time changed, according to `mode`. */
  onChange: (value: Date) => void;
};

export type UiServices = {
  CalendarPicker: ComponentType<CalendarPickerProps>;
  /** A `Group` row that edits its value with the platform's picker. */
  DateTimeRow: ComponentType<DateTimeRowProps>;
  playHaptic: (type: HapticType) => void;
  /** Call when a drag activates, so that the same pointer neither scrolls nor presses. */
  claimPointer: () => void;
  copyText: (text: string) => Promise<void>;
  /** Applies the user's choice to the controls that the platform draws; null follows the device. */
  setColorScheme: (scheme: 'light' | 'dark' | null) => void;
  /** Reports each URL that arrives while the app is open. The address bar is handled by the navigator instead. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
  /** Replaces the current screen's URL, so that the next sign-in opens `path` or, by default, the Inbox. */
  resetLocation: (path?: string) => void;
  /** Reports `KeyboardEvent.key` outside text inputs and sheets. The listener returns whether it used the key. */
  subscribeToKeys: (listener: (key: string) => boolean) => () => void;
};
