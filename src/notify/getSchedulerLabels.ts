import type { TFunction } from 'i18next';
import type { SchedulerLabels } from './Scheduler';

export function getSchedulerLabels(t: TFunction): SchedulerLabels {
  return {
    actions: {
      done: t('reminders.action.done'),
      snooze: t('reminders.action.snooze'),
      tomorrow: t('reminders.action.tomorrow'),
    },
    channels: {
      reminders: t('reminders.channel.reminders'),
      summary: t('reminders.channel.summary'),
      focus: t('reminders.channel.focus'),
      sharing: t('reminders.channel.sharing'),
    },
  };
}
