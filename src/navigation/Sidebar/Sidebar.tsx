import { useNavigation, type Route } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppIcon } from '../../components/Sunrise/AppIcon';
import { Text } from '../../components/Text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import {
  selectInboxCount,
  selectProjects,
  selectTodayTaskIds,
} from '../../redux/selectors';
import { sizes } from '../../theme';
import { TABS } from '../tabs';
import { useStyles } from './Sidebar.styles';
import { SidebarItem } from './SidebarItem';
import { SidebarProjectItem } from './SidebarProjectItem';

type Props = { currentRoute: Route<string> | undefined };

export function Sidebar({ currentRoute }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const styles = useStyles();
  const insets = useScreenInsets();
  const projects = useAppSelector(selectProjects);
  const countsByTab: Record<string, number> = {
    Inbox: useAppSelector(selectInboxCount),
    Today: useAppSelector(selectTodayTaskIds).length,
  };
  const { name: routeName, params = {} } = currentRoute ?? {};
  const selectedTabName = routeName === 'Review' ? 'Inbox' : routeName;
  const currentProjectId = 'projectId' in params ? params.projectId : null;

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.brand}>
        <AppIcon size={sizes.tile} />
        <Text variant="heading">{t('common.appName')}</Text>
      </View>
      <ScrollView contentContainerStyle={styles.sections}>
        <View>
          <SidebarItem
            icon={Search}
            label={t('common.search')}
            isSelected={routeName === 'Search'}
            onPress={() =>
              navigation.navigate('Search', undefined, { pop: true })
            }
          />
          {TABS.map(({ name, labelKey, icon }) => (
            <SidebarItem
              key={name}
              icon={icon}
              label={t(labelKey)}
              count={countsByTab[name]}
              isSelected={selectedTabName === name}
              onPress={() => openTab(name)}
            />
          ))}
        </View>
        <View>
          {projects.map(project => (
            <SidebarProjectItem
              key={project.id}
              project={project}
              isSelected={project.id === currentProjectId}
            />
          ))}
        </View>
      </ScrollView>
      <SidebarItem
        icon={Settings}
        label={t('common.settings')}
        isSelected={routeName === 'Settings'}
        onPress={() =>
          navigation.navigate('Settings', undefined, { pop: true })
        }
      />
    </View>
  );
}
