import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { durationsMs } from '../../theme';
import type { TextInputHandle, TextInputProps } from '../TextInput/TextInput';

/** Android opens no keyboard for an input that is focused before its modal's window is. */
const DELAYS_FOCUS = Platform.OS === 'android';

/** Returns the props that replace `autoFocus` on an input inside a sheet. */
export function useSheetAutoFocus(): Pick<TextInputProps, 'ref' | 'autoFocus'> {
  const ref = useRef<TextInputHandle>(null);

  useEffect(() => {
    if (!DELAYS_FOCUS) {
      return undefined;
    }
    const timeoutId = setTimeout(() => ref.current?.focus(), durationsMs.long);
    return () => clearTimeout(timeoutId);
  }, []);

  return { ref, autoFocus: !DELAYS_FOCUS };
}
