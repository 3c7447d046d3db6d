import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/**
 * Closes a modal when a link or a notification opens another screen. Otherwise iOS keeps it over
 * that screen, and Android removes it without an event, which blocks the modal queue.
 */
export function useCloseOnBlur(isVisible: boolean, onClose: () => void): void {
  // Undefined for a modal that belongs to no screen.
  const navigation = useContext(NavigationContext);

  useEffect(
    () =>
      isVisible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isVisible, navigation, onClose],
  );
}
