import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush, advanceTimers } from './renderApp';

/** Presses a button, then lets its request and any sheet animation finish. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole('button', { name }));
  await actAndFlush();
  await advanceTimers();
}

/** Replaces a field's text, with both events that a native input sends. */
export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent(screen.getByLabelText(label), 'change', {
    nativeEvent: { text },
  });
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await actAndFlush();
}
