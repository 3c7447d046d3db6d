import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TabHeader } from '../../components/TabHeader/TabHeader';
import { sumFocusedMinutes } from '../../domain/focusTimer';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useServices } from '../../hooks/useServices';
import { selectFocusSessions, selectToday } from '../../redux/selectors';
import { Countdown } from './Countdown';
import { useStyles } from './FocusScreen.styles';
import { LinkedTask } from './LinkedTask';
import { TimerControls } from './TimerControls';
import { useFocusTimer } from './useFocusTimer';

export function FocusScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const { aboveTabBar } = useScreenInsets();
  const { status } = useFocusTimer('phaseEnd');
  const sessions = useAppSelector(selectFocusSessions);
  const today = useAppSelector(selectToday);
  const minutes = sumFocusedMinutes(sessions, today, clock.now());

  return (
    <View style={styles.screen}>
      <TabHeader
        title={t('common.focus')}
        eyebrow={
          minutes > 0
            ? t('focus.minutesToday', { minutes })
            : t('focus.noMinutesToday')
        }
      />
      <ScrollView
        alwaysBounceVertical={false}
        // A touch in the task picker's modal also passes through this view.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: aboveTabBar }]}
      >
        <View style={styles.outerSpacer} />
        <Countdown />
        <View style={styles.innerSpacer} />
        <LinkedTask />
        <View style={styles.innerSpacer} />
        <TimerControls status={status} />
        <View style={styles.outerSpacer} />
      </ScrollView>
    </View>
  );
}
