import { useScrollToTop } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { FirstPullState } from '../../components/FirstPullState/FirstPullState';
import { TabHeader } from '../../components/TabHeader/TabHeader';
import { useHeaderScroll } from '../../components/TabHeader/useHeaderScroll';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { selectHasFinishedFirstPull } from '../../redux/selectors';
import { selectOpenTaskCount } from '../../redux/selectors/taskListSelectors';
import { ProjectGroup } from './ProjectGroup';
import { useStyles } from './ProjectsScreen.styles';
import { StatusListGroup } from './StatusListGroup';
import { TagSection } from './TagSection';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { aboveTabBar } = useScreenInsets();
  const { isCollapsed, onScroll } = useHeaderScroll();
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);
  const openTaskCount = useAppSelector(selectOpenTaskCount);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  useScrollToTop(scrollRef);

  return (
    <>
      <TabHeader
        title={t('common.projects')}
        eyebrow={
          hasFinishedFirstPull
            ? t('projects.openTaskCount', { count: openTaskCount })
            : t('common.loading')
        }
        isCollapsed={isCollapsed}
      />
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: aboveTabBar }]}
      >
        {hasFinishedFirstPull ? (
          <>
            <ProjectGroup />
            <TagSection />
            <StatusListGroup />
          </>
        ) : (
          <FirstPullState />
        )}
      </Animated.ScrollView>
    </>
  );
}
