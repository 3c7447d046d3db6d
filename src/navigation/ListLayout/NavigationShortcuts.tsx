import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { useOpenTab } from '../../hooks/useOpenTab';
import { TABS } from '../tabs';
import { ShortcutsSheet } from './ShortcutsSheet';

/** Rendered after the screen, so that a shortcut of the screen itself takes precedence. */
export function NavigationShortcuts(): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  useKeyboardShortcuts({
    n: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Inbox', params: { capture: '1' } },
        { pop: true },
      ),
    r: () => navigation.navigate('Review'),
    '/': () => navigation.navigate('Search', undefined, { pop: true }),
    '?': () => setIsSheetVisible(true),
    ...Object.fromEntries(
      TABS.map(({ name }, index) => [index + 1, () => openTab(name)]),
    ),
  });

  return (
    <ShortcutsSheet
      isVisible={isSheetVisible}
      onClose={() => setIsSheetVisible(false)}
    />
  );
}
