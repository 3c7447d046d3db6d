import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { Keyboard, Platform } from 'react-native';
import type { TextInputHandle } from '../TextInput/TextInput';

/** Longer than a screen transition and than the keyboard's own animation. */
const RETRY_DELAY_MS = 700;

type InputFocus = {
  inputRef: RefObject<TextInputHandle | null>;
  /** Focuses the input after the next commit, and makes sure that the keyboard opens. */
  requestFocus: () => void;
};

export function useInputFocus(): InputFocus {
  const inputRef = useRef<TextInputHandle>(null);
  const [requestCount, setRequestCount] = useState(0);
  const requestFocus = useCallback(
    () => setRequestCount(count => count + 1),
    [],
  );

  useEffect(() => {
    if (requestCount === 0) {
      return undefined;
    }
    inputRef.current?.focus();
    if (Platform.OS === 'web' || Keyboard.isVisible()) {
      return undefined;
    }
    // A phone ignores focus while the app resumes or a modal closes. React Native then
    // counts the input as focused, and ignores a second focus() unless blur() precedes it.
    const timeoutId = setTimeout(() => {
      inputRef.current?.blur();
      inputRef.current?.focus();
    }, RETRY_DELAY_MS);
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      clearTimeout(timeoutId),
    );
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [requestCount]);

  return { inputRef, requestFocus };
}
