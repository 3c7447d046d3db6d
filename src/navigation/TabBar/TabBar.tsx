import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { selectInboxCount } from '../../redux/selectors';
import { TABS } from '../tabs';
import { BottomFade } from './BottomFade';
import { useStyles } from './TabBar.styles';
import { TabButton } from './TabButton';

/** iOS has no trait for `tablist`, and `role` has no value for its tab bar trait. */
const BAR_ROLE =
  Platform.OS === 'ios'
    ? ({ accessibilityRole: 'tabbar' } as const)
    : ({ role: 'tablist' } as const);

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const selectedName = state.routes[state.index]?.name;
  const inboxBadgeCount = useAppSelector(rootState =>
    selectedName === 'Inbox' ? 0 : selectInboxCount(rootState),
  );

  const selectTab = (name: string) => {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(route => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  };

  return (
    <View style={[styles.positioner, { paddingBottom: insets.bottom }]}>
      <BottomFade />
      <View {...BAR_ROLE} collapsable={false} style={styles.bar}>
        {TABS.map(({ name, labelKey, icon }) => (
          <TabButton
            key={name}
            icon={icon}
            label={t(labelKey)}
            badgeCount={name === 'Inbox' ? inboxBadgeCount : 0}
            isSelected={name === selectedName}
            onPress={() => selectTab(name)}
          />
        ))}
      </View>
    </View>
  );
}
