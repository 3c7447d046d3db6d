import { TextInput } from 'react-native';
import { toCalendarDate, toLocalDate } from '../../src/domain/calendarDate';
import { Emitter } from '../../src/services/Emitter';
import type {
  CalendarPickerProps,
  DateTimeRowProps,
  HapticType,
  UiServices,
} from '../../src/services/UiServices';

export type FakeUiServices = UiServices & {
  playedHaptics: HapticType[];
  copiedTexts: string[];
  openUrl: (url: string) => void;
  pressKey: (key: string) => void;
};

/** Accepts a `YYYY-MM-DD` date through `fireEvent.changeText`. */
function FakeCalendarPicker({ value, onSelect }: CalendarPickerProps) {
  return (
    <TextInput
      aria-label="Pick a date"
      value={value ?? ''}
      onChangeText={onSelect}
    />
  );
}

/** Accepts `YYYY-MM-DD` or `HH:mm`, according to `mode`, through `fireEvent.changeText`. */
function FakeDateTimeRow({ mode, title, value, onChange }: DateTimeRowProps) {
  const parts = {
    date: toCalendarDate(value),
    time: value.toTimeString().slice(0, 5),
  };
  const handleChangeText = (text: string) => {
    const nextParts = { ...parts, [mode]: text };
    onChange(toLocalDate(nextParts.date, nextParts.time));
  };
  return (
    <TextInput
      aria-label={title}
      value={parts[mode]}
      onChangeText={handleChangeText}
    />
  );
}

export function createFakeUiServices(): FakeUiServices {
  const playedHaptics: HapticType[] = [];
  const copiedTexts: string[] = [];
  const urls = new Emitter<string>();
  const keyListeners = new Set<(key: string) => boolean>();

  return {
    playedHaptics,
    copiedTexts,
    CalendarPicker: FakeCalendarPicker,
    DateTimeRow: FakeDateTimeRow,
    playHaptic: type => playedHaptics.push(type),
    copyText: async text => {
      copiedTexts.push(text);
    },
    claimPointer: jest.fn(),
    setColorScheme: jest.fn(),
    resetLocation: jest.fn(),
    subscribeToLinks: urls.subscribe,
    openUrl: url => urls.emit(url),
    subscribeToKeys: listener => {
      keyListeners.add(listener);
      return () => keyListeners.delete(listener);
    },
    pressKey: key => [...keyListeners].some(listener => listener(key)),
  };
}
